package config

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":   "postgres://127.0.0.1/hullkeep",
		"REDIS_URL":      "redis://127.0.0.1",
		"FILE_STORE_URL": "file:///var/lib/hullkeep",
		"JWT_SECRET":     strings.Repeat("s", 32),
		"SMTP_HOST":      "smtp.example.com",
		"MAIL_FROM":      "Hullkeep <no-reply@example.com>",
	}
}

func TestParseDefaultsToEncryptedMail(t *testing.T) {
	actual, err := Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, TLSModeStartTLS, actual.SMTP.TLSMode)
}

func TestParseReadsTrustedProxyAddressesAndRanges(t *testing.T) {
	environment := buildEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, 127.0.0.1"

	actual, err := Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, "[10.0.0.0/8 127.0.0.1/32]", fmt.Sprint(actual.HTTP.TrustedProxies))
}

func TestParseNamesInvalidSetting(t *testing.T) {
	tests := []struct{ name, input string }{
		{"JWT_SECRET", ""},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"DATABASE_URL", ""},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"SMTP_TLS", "ssl"},
		{"MAIL_FROM", "Hullkeep"},
		{"TRUSTED_PROXIES", "proxy"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			environment := buildEnvironment()
			environment[test.name] = test.input

			_, err := Parse(environment)

			assert.ErrorContains(t, err, test.name)
		})
	}
}
