package api

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
)

// wrongCode has seven digits, so it never equals a generated code.
const wrongCode = "0000000"

func (s *testServer) requestCode(email string) string {
	s.t.Helper()
	s.post("/auth/codes", object{"email": email}).requireSuccess()
	code, isSent := s.mailer.codes.Load(email)
	require.True(s.t, isSent)
	return code.(string)
}

func (s *testServer) signIn(email, code string) testResponse {
	return s.post("/auth/sign-in", object{"email": email, "code": code})
}

func (s *testServer) signUp(email, code string) testResponse {
	return s.post("/auth/sign-up",
		object{"email": email, "code": code, "displayName": "New member", "profession": "resident", "country": "GB"})
}

func TestSignUp_ReturnsATokenForTheNewAccount(t *testing.T) {
	server := newTestServer(t)
	code := server.requestCode("new@example.com")

	server.token = decodeBody[openapi.Session](server.signUp("new@example.com", code)).Token

	user := decodeBody[openapi.User](server.get("/me"))
	assert.Equal(t, "New member", user.DisplayName)
	assert.Equal(t, openapi.UserRoleUser, user.Role)
}

func TestSignUp_KeepsTheProfileOfAnExistingAccount(t *testing.T) {
	server := newTestServer(t)
	server.createUser("member")

	response := server.signUp("member@example.com", server.requestCode("member@example.com"))

	assert.Equal(t, "member", decodeBody[openapi.Session](response).User.DisplayName)
}

func TestSignIn_IgnoresLetterCaseAndSpaces(t *testing.T) {
	server := newTestServer(t)
	member := server.createUser("member")
	code := server.requestCode("member@example.com")

	response := server.signIn(" Member @Example.COM\u200b ", code[:3]+" "+code[3:])

	assert.Equal(t, member.user.ID, decodeBody[openapi.Session](response).User.ID)
}

func TestSignIn_AcceptsACodeJustBeforeTenMinutes(t *testing.T) {
	server := newTestServer(t)
	email := server.createUser("member").user.Email
	code := server.requestCode(email)
	server.clock.Advance(10*time.Minute - time.Second)

	server.signIn(email, code).requireSuccess()
}

func TestSignIn_RefusesACodeAfterTenMinutes(t *testing.T) {
	server := newTestServer(t)
	email := server.createUser("member").user.Email
	code := server.requestCode(email)
	server.clock.Advance(10 * time.Minute)

	server.signIn(email, code).requireError(http.StatusUnprocessableEntity, "expired_code")
}

func TestSignIn_AcceptsACodeOnce(t *testing.T) {
	server := newTestServer(t)
	email := server.createUser("member").user.Email
	code := server.requestCode(email)

	responses := sendInParallel(8, func(int) testResponse { return server.signIn(email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, countStatuses(responses))
}

func TestSignIn_ChecksOnlyFiveOfManyParallelGuesses(t *testing.T) {
	server := newTestServer(t)
	email := server.createUser("member").user.Email
	code := server.requestCode(email)

	responses := sendInParallel(20, func(int) testResponse { return server.signIn(email, wrongCode) })

	checkedCount := 0
	for _, response := range responses {
		checkedCount += strings.Count(response.Body.String(), "wrong_code")
	}
	assert.Equal(t, 5, checkedCount)
	server.signIn(email, code).requireError(http.StatusUnprocessableEntity, "expired_code")
}

func TestSignIn_AcceptsTheFifthAttempt(t *testing.T) {
	server := newTestServer(t)
	email := server.createUser("member").user.Email
	code := server.requestCode(email)
	for range 4 {
		server.signIn(email, wrongCode).requireError(http.StatusUnprocessableEntity, "wrong_code")
	}

	server.signIn(email, code).requireSuccess()
}

func TestSignIn_DoesNotRevealAnAccountBeforeVerification(t *testing.T) {
	server := newTestServer(t)
	server.requestCode(server.createUser("member").user.Email)
	server.requestCode("unknown@example.com")

	memberResponse := server.signIn("member@example.com", wrongCode)
	unknownResponse := server.signIn("unknown@example.com", wrongCode)

	assert.Equal(t, memberResponse.Body.String(), unknownResponse.Body.String())
}

func TestSignIn_LeavesTheCodeForSignUpIfNoAccountExists(t *testing.T) {
	server := newTestServer(t)
	code := server.requestCode("new@example.com")

	server.signIn("new@example.com", code).requireError(http.StatusNotFound, "account_not_found")

	server.signUp("new@example.com", code).requireSuccess()
}

func TestRequestSignInCode_MailsSixDigits(t *testing.T) {
	assert.Regexp(t, `^\d{6}$`, newTestServer(t).requestCode("new@example.com"))
}

func TestRequestSignInCode_LimitsOneEmailUntilTheHourEnds(t *testing.T) {
	server := newTestServer(t)
	for range 5 {
		server.requestCode("member@example.com")
	}
	server.clock.Advance(15 * time.Minute)

	response := server.post("/auth/codes", object{"email": "MEMBER@example.com"})

	assert.Contains(t, response.requireError(http.StatusTooManyRequests, "rate_limited").Message, "45 minutes")
	assert.Equal(t, "2700", response.Header().Get("Retry-After"))
	server.clock.Advance(45 * time.Minute)
	server.requestCode("member@example.com")
}

func TestRequestSignInCode_LimitsOneAddressWhateverItForwards(t *testing.T) {
	t.Setenv("RATE_LIMIT_CODES_PER_ADDRESS", "2")
	server := newTestServer(t)

	responses := sendInParallel(3, func(index int) testResponse {
		request := server.newRequest(http.MethodPost, "/auth/codes", object{"email": fmt.Sprintf("%d@example.com", index)})
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("198.51.100.%d", index))
		return server.sendRequest(request)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusTooManyRequests: 1}, countStatuses(responses))
}

func TestRequestSignInCode_RefusesAnInvalidEmail(t *testing.T) {
	server := newTestServer(t)

	for _, email := range []string{"member", "member@example", "a@example.com,b@example.com", "Name <a@example.com>"} {
		server.post("/auth/codes", object{"email": email}).requireInvalidField("email")
	}
}

func TestRequestSignInCode_LogsAMailFailureWithoutTheEmail(t *testing.T) {
	server := newTestServer(t)
	server.mailer.err = errors.New("550 no mailbox member@example.com")

	response := server.post("/auth/codes", object{"email": "member@example.com"})

	response.requireError(http.StatusServiceUnavailable, "mail_unavailable")
	assert.Contains(t, server.log.String(), "550 no mailbox")
	assert.NotContains(t, server.log.String(), "member@example.com")
}

func TestSignOut_RevokesTheToken(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.post("/auth/sign-out", nil).requireSuccess()

	member.get("/me").requireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOut_LeavesAnotherDeviceSignedIn(t *testing.T) {
	server := newTestServer(t)
	phone, tablet := server.createUser("member"), server.createUser("member")

	phone.post("/auth/sign-out", nil).requireSuccess()

	tablet.get("/me").requireSuccess()
}

func TestSignOut_SurvivesCleanupUntilTheTokenExpires(t *testing.T) {
	server := newTestServer(t)
	member := server.createUser("member")
	member.post("/auth/sign-out", nil).requireSuccess()

	server.clock.Advance(server.Settings.TokenLifetime - time.Second)
	require.NoError(t, server.Store.DeleteExpiredRows(t.Context()))

	member.get("/me").requireError(http.StatusUnauthorized, "unauthorized")
}
