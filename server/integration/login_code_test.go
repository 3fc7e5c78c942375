package integration

import (
	"net/http"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/dev/testserver"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInNormalizesAddress(t *testing.T) {
	client := newParallelServer(t).SignIn("  Skipper@Example.COM ")

	assert.Equal(t, "skipper@example.com", client.User.Email)
}

func TestSecondSignInReturnsSameUser(t *testing.T) {
	server := newParallelServer(t)
	expected := server.SignIn(testEmail).User

	assert.Equal(t, expected, server.SignIn(testEmail).User)
}

func TestCodeRequestDoesNotRevealKnownAddress(t *testing.T) {
	server := newParallelServer(t)
	server.SignIn(testEmail)

	known := server.NewClient().Post("/auth/request", object{"email": testEmail})
	unknown := server.NewClient().Post("/auth/request", object{"email": "unknown@example.com"})

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestMessageUsesRequestedLanguage(t *testing.T) {
	server := newParallelServer(t)

	server.NewClient().Post("/auth/request", object{"email": testEmail, "language": "it"})

	message := server.WaitForMessage(testEmail)
	assert.Equal(t, message.Code+" è il tuo codice di accesso a Hullkeep", message.Subject)
}

func TestMessageIsRetriedAfterTemporarySMTPFailure(t *testing.T) {
	server := newParallelServer(t)
	server.MailErrors <- &smtp.SMTPError{Code: 451, Message: "try again later"}

	code := server.RequestLoginCode(testEmail)

	server.VerifyLoginCode(testEmail, code).RequireStatus(http.StatusOK)
}

func TestMessageIsNotRetriedAfterPermanentSMTPFailure(t *testing.T) {
	server := newParallelServer(t)
	server.MailErrors <- &smtp.SMTPError{Code: 550, Message: "no such user"}
	inspector := asynq.NewInspectorFromRedisClient(connectRedis(t, server))

	server.NewClient().Post("/auth/request", object{"email": testEmail})
	server.WaitUntil(func() bool {
		queue, err := inspector.GetQueueInfo("mail")
		return err == nil && queue.Size == 0
	})

	_, isDelivered := server.Mailbox.FindLatestMessage(testEmail)
	assert.False(t, isDelivered)
}

func TestWrongCodeIsRefused(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)

	server.VerifyLoginCode(testEmail, getWrongCode(code)).RequireError(http.StatusBadRequest, "invalid_login_code")
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)

	server.VerifyLoginCode("other@example.com", code).RequireError(http.StatusBadRequest, "invalid_login_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)

	server.ExecuteSQL("UPDATE login_codes SET created_at = created_at - interval '10 minutes'")

	server.VerifyLoginCode(testEmail, code).RequireError(http.StatusBadRequest, "invalid_login_code")
}

func TestNewRequestInvalidatesPreviousCode(t *testing.T) {
	server := newParallelServer(t)
	previousCode := server.RequestLoginCode(testEmail)

	server.RequestLoginCode(testEmail)

	server.VerifyLoginCode(testEmail, previousCode).RequireError(http.StatusBadRequest, "invalid_login_code")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := newParallelServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		email := testserver.GenerateEmail()
		code := server.RequestLoginCode(email)

		countConcurrentStatuses(failureCount, func() testserver.Response { return server.VerifyLoginCode(email, getWrongCode(code)) })

		assert.Equal(t, expectedStatus, server.VerifyLoginCode(email, code).Status, "after %d parallel failures", failureCount)
	}
}

func TestParallelAttemptsUseCodeOnce(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)

	actual := countConcurrentStatuses(10, func() testserver.Response { return server.VerifyLoginCode(testEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, actual)
}

func TestParallelAttemptsStopAtTwentyFailuresADay(t *testing.T) {
	server := newParallelServer(t)

	actual := countConcurrentStatuses(30, func() testserver.Response { return server.VerifyLoginCode(testEmail, "000000") })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 20, http.StatusTooManyRequests: 10}, actual)
}

func TestFailuresOlderThanADayAreNotCounted(t *testing.T) {
	server := newParallelServer(t)
	code := server.RequestLoginCode(testEmail)

	server.ExecuteSQL(`INSERT INTO login_failures (email, created_at)
		SELECT ?, now() - interval '25 hours' FROM generate_series(1, 20)`, testEmail)

	server.VerifyLoginCode(testEmail, code).RequireStatus(http.StatusOK)
}

func TestParallelCodeRequestsStopAtFiveAnHour(t *testing.T) {
	client := newParallelServer(t).NewClient()

	actual := countConcurrentStatuses(12, func() testserver.Response { return client.Post("/auth/request", object{"email": testEmail}) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 5, http.StatusTooManyRequests: 7}, actual)
}

func TestCodeRequestsAreLimitedByIP(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	backend.Settings["LOGIN_REQUEST_LIMIT_PER_IP"] = "1"
	client := backend.StartServer().NewClient()
	client.Post("/auth/request", object{"email": testEmail}).RequireStatus(http.StatusAccepted)

	response := client.Post("/auth/request", object{"email": "other@example.com"})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestPruningKeepsOnlyRowsInUse(t *testing.T) {
	server := newParallelServer(t)
	server.SignIn("expired@example.com")
	server.VerifyLoginCode("expired@example.com", "000000")
	server.ExecuteSQL("UPDATE sessions SET expires_at = now() - interval '1 minute'")
	server.ExecuteSQL("UPDATE login_codes SET created_at = now() - interval '61 minutes'")
	server.ExecuteSQL("UPDATE login_failures SET created_at = now() - interval '25 hours'")
	server.SignIn(testEmail)

	server.StartServer() // An instance runs the periodic tasks when it starts.

	server.WaitUntil(func() bool { return server.CountRows("login_failures") == 0 })
	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Equal(t, 1, server.CountRows("login_codes"))
}
