package mailbox

import (
	"bytes"
	"fmt"
	"io"
	"mime"
	"net/mail"
	"regexp"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// session implements smtp.Session for messages with one recipient.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	if err != nil {
		return fmt.Errorf("read message: %w", err)
	}
	parsed, err := mail.ReadMessage(bytes.NewReader(source))
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	return s.mailbox.addMessage(Message{
		Email: s.recipient, Code: codePattern.FindString(subject), Subject: subject, Source: source,
	})
}
