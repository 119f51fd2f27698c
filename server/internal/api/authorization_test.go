package api

import (
	"cmp"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// publicOperations is kept apart from openapi.yaml, so that a mistake in a security requirement there fails a test.
var publicOperations = []string{
	"GetHealth", "GetReachability", "HeadReachability", "GetSyncPage", "GetContentImage", "ListMedia", "GetMediaFile",
	"RequestSignInCode", "SignIn", "SignUp", "SendFeedback", "GetSharedItem", "GetSharePage", "GetPageAsset",
	"ListForums", "ListThreads", "GetThread", "ListPosts", "ListPostChanges", "GetPostImage", "OpenEventSocket",
	"ListFeeds", "ListFeedItems",
}

func listRoutes(t *testing.T) map[string]*routers.Route {
	t.Helper()
	routes, err := loadRoutes()
	require.NoError(t, err)
	require.NotEmpty(t, routes)
	return routes
}

// fillPath replaces each parameter in pattern with the value for the segment before it, or else with a random UUID.
func fillPath(pattern string, valueBySegment map[string]string) string {
	segments := strings.Split(pattern, "/")
	for index, segment := range segments {
		if strings.HasPrefix(segment, "{") {
			segments[index] = cmp.Or(valueBySegment[segments[index-1]], uuid.NewString())
		}
	}
	return strings.Join(segments, "/")
}

func TestEveryOperation_NeedsATokenUnlessItIsPublic(t *testing.T) {
	server := newTestServer(t)

	for name, route := range listRoutes(t) {
		response := server.send(route.Method, fillPath(route.Path, nil), nil)

		isPublic := slices.Contains(publicOperations, route.Operation.OperationID)
		assert.Equal(t, !isPublic, response.Code == http.StatusUnauthorized, "%s answered %d", name, response.Code)
	}
}

func TestEveryEditorOperation_RefusesOtherUsers(t *testing.T) {
	member := newTestServer(t).createMember("member")

	for name, route := range listRoutes(t) {
		if strings.HasPrefix(route.Path, "/editor/") {
			assert.Equal(t, http.StatusForbidden, member.send(route.Method, fillPath(route.Path, nil), nil).Code, name)
		}
	}
}

func TestEditorOperation_RefusesAFormerEditorAtOnce(t *testing.T) {
	server := newTestServer(t)
	editor := server.createEditor()
	editor.get("/editor/queues").requireSuccess()

	require.NoError(t, server.Store.SetRole(t.Context(), editor.user.ID, "user"))

	editor.get("/editor/queues").requireError(http.StatusForbidden, "editor_only")
}
