package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
	"hullkeep/server/internal/openapi"
)

func signInWithImperialDefaults(server *testserver.Server) openapi.User {
	response := server.NewClient().Post("/auth/verify", object{
		"email":           testEmail,
		"code":            server.RequestLoginCode(testEmail),
		"defaultSettings": object{"fuelUnit": "gal", "lengthUnit": "ft", "currency": "CAD"},
	})
	return testserver.DecodeBody[openapi.Session](response, http.StatusOK).User
}

func getUser(client *testserver.Client) openapi.User {
	return testserver.DecodeBody[openapi.User](client.Get("/account"), http.StatusOK)
}

func listSettings(user openapi.User) []string {
	return []string{string(user.FuelUnit), string(user.LengthUnit), user.Currency}
}

func TestDefaultSettingsApplyToNewUser(t *testing.T) {
	user := signInWithImperialDefaults(newParallelServer(t))

	assert.Equal(t, []string{"gal", "ft", "CAD"}, listSettings(user))
}

func TestDefaultSettingsDoNotChangeExistingUser(t *testing.T) {
	server := newParallelServer(t)
	server.SignIn(testEmail)

	user := signInWithImperialDefaults(server)

	assert.Equal(t, []string{"L", "m", "USD"}, listSettings(user))
}

func TestAccountUpdateChangesOnlyGivenSettings(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	client.Patch("/account", object{"fuelUnit": "gal", "currency": "EUR"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"gal", "m", "EUR"}, listSettings(getUser(client)))
}

func TestAccountUpdateIgnoresOtherFields(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	client.Patch("/account", object{"email": "other@example.com", "FUELUNIT": "barrel"}).RequireStatus(http.StatusOK)

	assert.Equal(t, client.User, getUser(client))
}

func TestAbsentPushTokenIsKept(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	client.Patch("/account", object{"pushToken": "device-token"}).RequireStatus(http.StatusOK)

	client.Patch("/account", object{"lengthUnit": "ft"}).RequireStatus(http.StatusOK)

	assert.Equal(t, new("device-token"), getUser(client).PushToken)
}

func TestNullPushTokenIsRemoved(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	client.Patch("/account", object{"pushToken": "device-token"}).RequireStatus(http.StatusOK)

	client.Patch("/account", object{"pushToken": nil}).RequireStatus(http.StatusOK)

	assert.Nil(t, getUser(client).PushToken)
}
