// Package api serves the HTTP API of openapi.yaml on Fiber.
package api

import (
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/auth"
	"hullkeep/server/internal/config"
	"hullkeep/server/internal/events"
	"hullkeep/server/internal/files"
	"hullkeep/server/internal/openapi"
	"hullkeep/server/internal/records"
	"hullkeep/server/internal/schema"
)

// requestTimeout bounds reading and handling any request but an upload.
const requestTimeout = 90 * time.Second

// Services holds the dependencies of the handlers.
type Services struct {
	DB        *gorm.DB
	Validator *schema.Validator
	Broker    *events.Broker
	Auth      *auth.Service
	Accounts  *account.Service
	Records   *records.Service
	Files     *files.Service
}

// handler implements openapi.ServerInterface.
type handler struct {
	Services
	socketPingInterval time.Duration
}

// NewServer returns the Fiber application with every route and middleware.
func NewServer(cfg config.HTTP, services Services) *fiber.App {
	server := fiber.New(fiber.Config{
		// Handlers read the body after authentication, each up to its own limit.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,

		CaseSensitive:         true,
		StrictRouting:         true,
		Immutable:             true,
		DisableStartupMessage: true,
		ReadBufferSize:        8 << 10,
		ReadTimeout:           requestTimeout,
		WriteTimeout:          files.TransferTimeout,
		ErrorHandler:          sendError,
		JSONEncoder:           encodeJSON,
	})
	server.Server().Handler = drainRequestBodies(server.Server().Handler)
	// Without this, closing a WebSocket does nothing and leaves its reader blocked.
	server.Server().KeepHijackedConns = true

	h := &handler{Services: services, socketPingInterval: cfg.SocketPingInterval}
	server.Use(logRequest, recover.New(recover.Config{EnableStackTrace: true}), setResponseHeaders, setDeadline)
	server.Use(h.authenticate, refuseEncodedBody)
	server.Post("/auth/request", newIPLimiter(cfg.LoginRequestLimitPerIP, cfg.TrustedProxies))
	server.Post("/auth/verify", newIPLimiter(cfg.LoginRequestLimitPerIP*auth.MaxAttemptCount, cfg.TrustedProxies))
	openapi.RegisterHandlers(server, h)
	return server
}

// encodeJSON replaces invalid UTF-8, which an error message can quote from a request.
func encodeJSON(value any) ([]byte, error) {
	return json.Marshal(value, jsontext.AllowInvalidUTF8(true))
}
