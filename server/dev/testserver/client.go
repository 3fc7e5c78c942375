package testserver

import (
	"bytes"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hullkeep/server/internal/openapi"
)

// Object is a JSON object, which lets a test send values that the generated types cannot hold.
type Object = map[string]any

// Client calls one instance, as one device does.
type Client struct {
	openapi.Session
	SyncEpoch uuid.UUID

	t          testing.TB
	address    string
	httpClient *http.Client
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: 2 * time.Minute}
	s.t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{t: s.t, address: s.Address, httpClient: httpClient}
}

// ResumeSession returns a client of this instance with the session of other.
func (s *Server) ResumeSession(other *Client) *Client {
	client := s.NewClient()
	client.Session, client.SyncEpoch = other.Session, other.SyncEpoch
	return client
}

// NewRequest returns a request with the client's token.
func (c *Client) NewRequest(method, path, contentType string, body io.Reader) *http.Request {
	request, err := http.NewRequest(method, "http://"+c.address+path, body)
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// NewJSONRequest encodes body, unless it is nil or a string, which is sent as it is.
func (c *Client) NewJSONRequest(method, path string, body any) *http.Request {
	text, isText := body.(string)
	if body != nil && !isText {
		text = EncodeJSON(c.t, body)
	}
	return c.NewRequest(method, path, "application/json", bytes.NewBufferString(text))
}

// TryRequest returns a transport failure instead of failing the test.
func (c *Client) TryRequest(request *http.Request) (Response, error) {
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{t: c.t}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}, err
}

// SendRequest returns the response to request, whatever its status.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	response, err := c.TryRequest(request)
	require.NoError(c.t, err)
	return response
}

// SendJSON sends the request of NewJSONRequest.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	return c.SendRequest(c.NewJSONRequest(method, path, body))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with a JSON body.
func (c *Client) Post(path string, body any) Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends a PATCH request with a JSON body.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

// RequireStatus ends the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equalf(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError ends the test unless the response is the given refusal.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, DecodeBody[openapi.Error](r, expectedStatus).ErrorCode)
}

// DecodeBody checks the status of response and decodes its JSON body.
func DecodeBody[T any](response Response, expectedStatus int) (body T) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}

// EncodeJSON returns the JSON text of value.
func EncodeJSON(t testing.TB, value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
