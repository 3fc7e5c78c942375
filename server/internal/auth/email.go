package auth

import (
	"net/mail"
	"strings"
)

// maxEmailBytes is the longest address that fits an SMTP path.
const maxEmailBytes = 254

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	// The parser also accepts a display name and comments, which change parsed.Address.
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}
