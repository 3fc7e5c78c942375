package api

import (
	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/openapi"
)

func (h *handler) GetAccount(c *fiber.Ctx) error {
	user, err := h.Accounts.GetUser(c.UserContext(), getSession(c).UserID)
	if err != nil {
		return err
	}
	return c.JSON(buildUserResponse(user))
}

func (h *handler) UpdateAccount(c *fiber.Ctx) error {
	var update openapi.AccountUpdate
	if err := h.decodeBody(c, "AccountUpdate", &update); err != nil {
		return err
	}
	user, err := h.Accounts.UpdateSettings(c.UserContext(), getSession(c).UserID, update)
	if err != nil {
		return err
	}
	return c.JSON(buildUserResponse(user))
}

func (h *handler) DeleteAccount(c *fiber.Ctx) error {
	if err := h.Accounts.DeleteUser(c.UserContext(), getSession(c).UserID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func buildUserResponse(user account.User) openapi.User {
	return openapi.User{
		ID:         user.ID,
		Email:      user.Email,
		CreatedAt:  user.CreatedAt.UTC(),
		FuelUnit:   user.Settings.FuelUnit,
		LengthUnit: user.Settings.LengthUnit,
		Currency:   user.Settings.Currency,
		PushToken:  user.PushToken,
	}
}
