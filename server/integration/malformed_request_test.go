package integration

import (
	"bufio"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hullkeep/server/dev/testserver"
)

func TestMalformedBodyIsInvalidRequest(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	routes := []string{"POST /auth/request", "POST /auth/verify", "PATCH /account", "POST /records"}
	inputs := []string{
		``, `{`, `null`, `[]`, `"text"`, `{}{}`, "\xff\xfe", strings.Repeat("[", 20_000),
		`{"email":7,"code":7,"currency":7,"changes":7}`,
		`{"email":null,"code":null,"currency":null,"changes":null}`,
		`{"email":"a\u0000@example.com","code":"123456","pushToken":"\u0000"}`,
		`{"email":"\ud83d@example.com","code":"123456","pushToken":"\ud83d"}`,
		`{"email":"a@example.com","language":"xx","code":"12345","fuelUnit":"barrel","syncEpoch":"1","changes":[]}`,
		`{"email":"not an address","code":"123456","currency":"eur","changes":[{]}`,
	}
	for _, route := range routes {
		method, path, _ := strings.Cut(route, " ")
		for _, input := range inputs {
			response := client.SendJSON(method, path, input)

			require.Equal(t, http.StatusBadRequest, response.Status, "%s with %.80q", route, input)
			response.RequireError(http.StatusBadRequest, "invalid_request")
		}
	}
}

func TestMalformedQueryIsInvalidRequest(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	inputs := []string{
		"sinceRevision=-1", "sinceRevision=abc", "sinceRevision=%ff", "sinceRevision=99999999999999999999",
		"limit=0", "limit=1001", "limit=%zz",
	}
	for _, input := range inputs {
		client.Get("/records?"+input).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()
	for path, limitBytes := range map[string]int{"/auth/request": 32 << 10, "/records": 16 << 20} {
		response := client.Post(path, strings.Repeat(" ", limitBytes+1))

		response.RequireError(http.StatusRequestEntityTooLarge, "request_too_large")
	}
}

func TestCompressedBodyIsRefused(t *testing.T) {
	client := newParallelServer(t).NewClient()
	request := client.NewJSONRequest(http.MethodPost, "/auth/request", object{"email": testEmail})
	request.Header.Set("Content-Encoding", "gzip")

	client.SendRequest(request).RequireError(http.StatusUnsupportedMediaType, "invalid_request")
}

func TestUploadWithoutFormIsInvalidRequest(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	client.Post("/files", object{}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestEventsWithoutUpgradeIsInvalidRequest(t *testing.T) {
	client := newParallelServer(t).SignInNewUser()

	client.Get("/events").RequireError(http.StatusUpgradeRequired, "invalid_request")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	newParallelServer(t).SignInNewUser().Get("/boats").RequireError(http.StatusNotFound, "not_found")
}

func TestUnreadBodyDoesNotCorruptNextRequest(t *testing.T) {
	server := newParallelServer(t)
	client := server.NewClient()
	conn, err := net.Dial("tcp", server.Address)
	require.NoError(t, err)
	defer conn.Close()
	reader := bufio.NewReader(conn)
	sendOnConnection := func(request *http.Request) int {
		require.NoError(t, request.Write(conn))
		response, err := http.ReadResponse(reader, request)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	}
	require.Equal(t, http.StatusUnauthorized, sendOnConnection(client.NewUploadRequest(testserver.BuildUpload(testserver.BuildPDF(50_000)))))

	assert.Equal(t, http.StatusOK, sendOnConnection(client.NewJSONRequest(http.MethodGet, "/healthz", nil)))
}
