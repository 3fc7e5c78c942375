package api

import (
	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/auth"
	"hullkeep/server/internal/openapi"
)

func (h *handler) RequestLoginCode(c *fiber.Ctx) error {
	var request openapi.LoginCodeRequest
	if err := h.decodeBody(c, "LoginCodeRequest", &request); err != nil {
		return err
	}
	if err := h.Auth.RequestLoginCode(c.UserContext(), request); err != nil {
		return err
	}
	return c.Status(fiber.StatusAccepted).Send(nil)
}

func (h *handler) VerifyLoginCode(c *fiber.Ctx) error {
	var request openapi.LoginCodeVerification
	if err := h.decodeBody(c, "LoginCodeVerification", &request); err != nil {
		return err
	}
	grant, err := h.Auth.VerifyLoginCode(c.UserContext(), request)
	if err != nil {
		return err
	}
	return c.JSON(buildSessionResponse(grant))
}

func (h *handler) RefreshToken(c *fiber.Ctx) error {
	grant, err := h.Auth.RefreshSession(c.UserContext(), getSession(c))
	if err != nil {
		return err
	}
	return c.JSON(buildSessionResponse(grant))
}

func (h *handler) RevokeToken(c *fiber.Ctx) error {
	if err := h.Auth.RevokeSession(c.UserContext(), getSession(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func buildSessionResponse(grant auth.Grant) openapi.Session {
	return openapi.Session{Token: grant.Token, User: buildUserResponse(grant.User)}
}
