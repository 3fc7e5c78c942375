package api

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
)

const (
	// maxStreamBytes bounds what the server reads of any body, even to discard it.
	maxStreamBytes   = 32 << 20
	maxJSONBodyBytes = 32 << 10
)

type bodyKey struct{}

// requestBody marks read failures as the client's fault, so that they never become a 500.
type requestBody struct {
	stream io.Reader
}

func (b requestBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.stream.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = newInvalidRequestError(err)
	}
	return byteCount, err
}

// drainRequestBodies discards what next leaves unread. Otherwise fasthttp would parse the rest as
// another request, and a client that is still sending would see a reset instead of the refusal.
// It wraps Fiber, which answers an unknown method without running any middleware.
func drainRequestBodies(next fasthttp.RequestHandler) fasthttp.RequestHandler {
	return func(ctx *fasthttp.RequestCtx) {
		body := requestBody{stream: http.NoBody}
		if stream := ctx.RequestBodyStream(); stream != nil {
			body.stream = http.MaxBytesReader(nil, io.NopCloser(stream), maxStreamBytes)
		}
		ctx.SetUserValue(bodyKey{}, body)
		next(ctx)
		if _, err := io.Copy(io.Discard, body); err != nil {
			ctx.SetConnectionClose()
		}
	}
}

// getBodyStream replaces c.Body(), which reads a streamed body without any limit.
func getBodyStream(c *fiber.Ctx) io.Reader {
	return c.Locals(bodyKey{}).(requestBody)
}

func readJSONBody(c *fiber.Ctx, maxBytes int) ([]byte, error) {
	if !c.Is("json") {
		return nil, fiber.NewError(fiber.StatusUnsupportedMediaType, "Content-Type must be application/json")
	}
	body, err := io.ReadAll(io.LimitReader(getBodyStream(c), int64(maxBytes)+1))
	if len(body) > maxBytes {
		return nil, fmt.Errorf("%w: the limit is %d bytes", errRequestTooLarge, maxBytes)
	}
	return body, err
}

// decodeBody validates the body against the OpenAPI schema named schemaName and decodes it into target.
func (h *handler) decodeBody(c *fiber.Ctx, schemaName string, target any) error {
	body, err := readJSONBody(c, maxJSONBodyBytes)
	if err != nil {
		return err
	}
	if _, err := h.Validator.ParseObject(schemaName, body); err != nil {
		return newInvalidRequestError(err)
	}
	if err := json.Unmarshal(body, target); err != nil {
		return newInvalidRequestError(err)
	}
	return nil
}
