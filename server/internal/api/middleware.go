package api

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"hullkeep/server/internal/auth"
)

var publicPaths = []string{"/healthz", "/auth/request", "/auth/verify"}

type sessionKey struct{}

func logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		// Fiber would call the error handler only after this middleware has read the status.
		err = sendError(c, err)
	}
	slog.Info("request",
		"method", c.Method(), "path", c.Path(), "status", c.Response().StatusCode(), "duration", time.Since(startTime))
	return err
}

func setResponseHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func setDeadline(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

func refuseEncodedBody(c *fiber.Ctx) error {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return fiber.NewError(fiber.StatusUnsupportedMediaType, "Content-Encoding is not supported")
	}
	return c.Next()
}

func (h *handler) authenticate(c *fiber.Ctx) error {
	if slices.Contains(publicPaths, c.Path()) {
		return c.Next()
	}
	session, err := h.Auth.Authenticate(c.UserContext(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.Locals(sessionKey{}, session)
	return c.Next()
}

func getBearerToken(c *fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getSession(c *fiber.Ctx) auth.Session {
	return c.Locals(sessionKey{}).(auth.Session)
}
