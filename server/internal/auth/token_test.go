package auth

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testSecret = []byte("test-secret-of-at-least-32-bytes")

func buildToken(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"jti": uuid.NewString(), "sub": uuid.NewString(), "iss": "hullkeep", "aud": "hullkeep-app",
		"exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestParseTokenReturnsUser(t *testing.T) {
	expected := uuid.New()

	actual, err := parseToken(buildToken(t, jwt.SigningMethodHS256, testSecret, jwt.MapClaims{"sub": expected}), testSecret)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.UserID)
}

func TestParseTokenRefusesInvalidToken(t *testing.T) {
	tests := []struct{ name, input string }{
		{"another secret", buildToken(t, jwt.SigningMethodHS256, []byte("another-secret"), nil)},
		{"another algorithm", buildToken(t, jwt.SigningMethodHS512, testSecret, nil)},
		{"no signature", buildToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil)},
		{"expired", buildToken(t, jwt.SigningMethodHS256, testSecret, jwt.MapClaims{"exp": 1})},
		{"no expiry", buildToken(t, jwt.SigningMethodHS256, testSecret, jwt.MapClaims{"exp": nil})},
		{"another issuer", buildToken(t, jwt.SigningMethodHS256, testSecret, jwt.MapClaims{"iss": "other"})},
		{"another audience", buildToken(t, jwt.SigningMethodHS256, testSecret, jwt.MapClaims{"aud": "other"})},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := parseToken(test.input, testSecret)

			assert.Error(t, err)
		})
	}
}
