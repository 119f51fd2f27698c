package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/media"
)

func writeFile(t *testing.T, bucket media.Bucket, key, content string) {
	t.Helper()
	_, err := bucket.Write(key, strings.NewReader(content))
	require.NoError(t, err)
}

func TestGetContentImage_ServesTheFile(t *testing.T) {
	server := newTestServer(t)
	writeFile(t, server.Storage.ContentImages, "plate.webp", "pixels")

	response := server.get("/images/plate.webp")

	assert.Equal(t, "pixels", response.Body.String())
	assert.Equal(t, "image/webp", response.Header().Get("Content-Type"))
}

func TestGetContentImage_ReportsAnUnknownKey(t *testing.T) {
	newTestServer(t).get("/images/unknown.webp").requireError(http.StatusNotFound, "not_found")
}

func TestGetContentImage_RefusesAKeyThatStartsWithADot(t *testing.T) {
	newTestServer(t).get("/images/.partial-1").requireInvalidField("key")
}
