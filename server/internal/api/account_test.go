package api

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

func TestGetAccount_RefusesAnExpiredToken(t *testing.T) {
	server := newTestServer(t)
	member := server.createUser("member")
	server.clock.Advance(server.Settings.TokenLifetime)

	member.get("/me").requireError(http.StatusUnauthorized, "unauthorized")
}

func TestGetAccount_RefusesAnUnsignedToken(t *testing.T) {
	server := newTestServer(t)
	member := server.createUser("member")
	claims := jwt.MapClaims{"sub": member.user.ID, "exp": server.Now().Unix() + 60}
	var err error
	member.token, err = jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	member.get("/me").requireError(http.StatusUnauthorized, "unauthorized")
}

func TestUpdateProfile_SavesOnlyTheProfile(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.put("/me", object{"displayName": " New \n name ", "profession": "student", "country": "IN", "role": "editor"})

	user := decodeBody[openapi.User](member.get("/me"))
	assert.Equal(t, "New name", user.DisplayName)
	assert.Equal(t, openapi.ProfessionStudent, user.Profession)
	assert.Equal(t, "IN", user.Country)
	assert.Equal(t, openapi.UserRoleUser, user.Role)
}

func TestUpdateProfile_RefusesAnUnassignedCountryCode(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.put("/me", object{"displayName": "Name", "profession": "other", "country": "ZZ"}).requireInvalidField("country")
}

func TestUpdateProfile_RefusesANameThatLooksBlankOrDeleted(t *testing.T) {
	member := newTestServer(t).createUser("member")

	for _, name := range []string{"\u200b\u200b", "former  Member", "Former\u200b member"} {
		member.put("/me", object{"displayName": name, "profession": "other", "country": "US"}).requireInvalidField("displayName")
	}
}

func TestUpdateProfile_NamesEveryInvalidField(t *testing.T) {
	member := newTestServer(t).createUser("member")

	response := member.put("/me", object{"displayName": " A ", "country": "US"})

	body := response.requireError(http.StatusUnprocessableEntity, "invalid_request")
	assert.Equal(t, "Check the display name. Use at least 2 characters.", body.Message)
	assert.Equal(t, []openapi.FieldError{
		{Field: "displayName", Message: "Use at least 2 characters."},
		{Field: "profession", Message: "This is required."},
	}, body.Details)
}

func TestDeleteAccount_RevokesTheToken(t *testing.T) {
	member := newTestServer(t).createUser("member")

	member.delete("/me").requireSuccess()

	member.get("/me").requireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteAccount_MakesSignInFail(t *testing.T) {
	server := newTestServer(t)
	member := server.createUser("member")

	member.delete("/me").requireSuccess()

	code := server.requestCode(member.user.Email)
	server.signIn(member.user.Email, code).requireError(http.StatusNotFound, "account_not_found")
}

func TestDeleteAccount_LeavesTheUserOnlyInTheRecordsOfEditing(t *testing.T) {
	scenario := newScenario(t)
	connection, err := pgx.Connect(t.Context(), storetest.Database.URL)
	require.NoError(t, err)
	defer connection.Close(t.Context())

	scenario.author.delete("/me").requireSuccess()

	var tableNames []string
	require.NoError(t, connection.QueryRow(t.Context(), `
		SELECT array_agg(tablename::text) FROM (SELECT tablename FROM pg_tables WHERE schemaname = 'public' OFFSET 0) AS tables
		WHERE table_to_xml(tablename::text::regclass, false, false, '')::text ~ $1`,
		scenario.author.user.ID.String()+"|"+scenario.author.user.Email).Scan(&tableNames))
	assert.ElementsMatch(t, []string{"audit_entries", "item_versions"}, tableNames)
}
