package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailAcceptsAddress(t *testing.T) {
	tests := []struct{ input, expected string }{
		{" Skipper@Example.COM\n", "skipper@example.com"},
		{"o'neil+boat@mail.example.com", "o'neil+boat@mail.example.com"},
		{"Åsa@båt.example", "åsa@båt.example"},
	}
	for _, test := range tests {
		actual, err := normalizeEmail(test.input)

		require.NoError(t, err)
		assert.Equal(t, test.expected, actual)
	}
}

func TestNormalizeEmailRefusesOtherText(t *testing.T) {
	inputs := []string{
		"", "skipper", "skipper@example", "skipper@example..com", "skipper@[192.0.2.1]",
		"Skipper <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com",
		strings.Repeat("a", 243) + "@example.com",
	}
	for _, input := range inputs {
		_, err := normalizeEmail(input)

		assert.ErrorIs(t, err, ErrInvalidEmail, input)
	}
}
