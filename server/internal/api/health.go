package api

import (
	"context"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v2"
)

const healthCheckTimeout = 3 * time.Second

func (h *handler) GetHealth(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), healthCheckTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return c.Status(fiber.StatusOK).Send(nil)
}
