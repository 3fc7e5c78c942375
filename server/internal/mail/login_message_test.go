package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/internal/openapi"
)

func TestLoginMessageHasCodeAndTranslationInBothParts(t *testing.T) {
	tests := []struct {
		input    openapi.Language
		expected string
	}{
		{"en", "Welcome aboard"},
		{"de", "Willkommen an Bord"},
		{"es", "Te damos la bienvenida a bordo"},
		{"fr", "Bienvenue à bord"},
		{"it", "Ti diamo il benvenuto a bordo"},
		{"nl", "Welkom aan boord"},
	}
	for _, test := range tests {
		t.Run(string(test.input), func(t *testing.T) {
			message, err := buildLoginMessage("no-reply@example.com", "skipper@example.com", test.input, "012345")

			require.NoError(t, err)
			require.Len(t, message.GetParts(), 2)
			for _, part := range message.GetParts() {
				actual, err := part.GetContent()
				require.NoError(t, err)
				assert.Contains(t, string(actual), test.expected)
				assert.Contains(t, string(actual), "012345")
			}
		})
	}
}
