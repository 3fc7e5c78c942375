// Package mail composes the sign-in message and sends it by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"hullkeep/server/internal/config"
	"hullkeep/server/internal/openapi"
)

// ErrRejected means that the SMTP server refused the message permanently, with a 5xx reply.
var ErrRejected = errors.New("the SMTP server rejected the message")

// Sender sends messages through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender that connects once for each message; options add to the settings of cfg.
func NewSender(cfg config.SMTP, options ...gomail.Option) (*Sender, error) {
	options = append(options, gomail.WithPort(cfg.Port))
	switch cfg.TLSMode {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: cfg.From}, nil
}

// SendLoginCode mails code to recipient in the given language.
func (s *Sender) SendLoginCode(ctx context.Context, recipient string, language openapi.Language, code string) error {
	message, err := buildLoginMessage(s.from, recipient, language, code)
	if err != nil {
		return fmt.Errorf("build login message: %w", err)
	}
	err = s.client.DialAndSendWithContext(ctx, message)
	// RSET and QUIT can fail after delivery, and a retry would replace the delivered code.
	if message.IsDelivered() {
		return nil
	}
	// The text of a SendError names the recipient, who must stay out of logs and Redis.
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendErr.ErrorCode() >= 500 {
			return fmt.Errorf("%w: %s: reply code %d", ErrRejected, sendErr.Reason, sendErr.ErrorCode())
		}
		return fmt.Errorf("send login message: %s: reply code %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return fmt.Errorf("send login message: %w", err)
}
