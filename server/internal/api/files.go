package api

import (
	"context"
	"fmt"
	"mime/multipart"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"hullkeep/server/internal/files"
	"hullkeep/server/internal/openapi"
)

func (h *handler) UploadFile(c *fiber.Ctx) error {
	boundary := string(c.Request().Header.MultipartFormBoundary())
	if boundary == "" {
		return fmt.Errorf("%w: Content-Type must be multipart/form-data with a boundary", errInvalidRequest)
	}

	// Only an authenticated upload may take longer than requestTimeout.
	deadline := time.Now().Add(files.TransferTimeout)
	if err := c.Context().Conn().SetReadDeadline(deadline); err != nil {
		return fmt.Errorf("extend read deadline: %w", err)
	}
	ctx, cancel := context.WithDeadline(context.WithoutCancel(c.UserContext()), deadline)
	defer cancel()

	upload, err := h.Files.BeginUpload(ctx, getSession(c).UserID)
	if err != nil {
		return err
	}
	defer upload.Close(ctx)
	identity, err := readUploadForm(ctx, multipart.NewReader(getBodyStream(c), boundary), upload)
	if err != nil {
		return err
	}
	if err := upload.Commit(ctx, identity); err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(openapi.StoredFile{StorageKey: identity.ID.String()})
}

func (h *handler) DownloadFile(c *fiber.Ctx, key string) error {
	fileID, err := uuid.Parse(key)
	if err != nil {
		return files.ErrNotFound
	}
	reader, content, err := h.Files.OpenFile(c.UserContext(), getSession(c).UserID, fileID)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, content.MimeType)
	c.Set(fiber.HeaderContentDisposition, "attachment")
	// fasthttp closes reader after it has written the response.
	return c.SendStream(reader, int(content.SizeBytes))
}

func (h *handler) DeleteFile(c *fiber.Ctx, key string) error {
	fileID, err := uuid.Parse(key)
	if err != nil {
		return files.ErrNotFound
	}
	if err := h.Files.DeleteFile(c.UserContext(), getSession(c).UserID, fileID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
