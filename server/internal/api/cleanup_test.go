package api

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/job"
	"canthus/internal/model"
)

// cleanUpAfter runs the cleanup job as if delay had passed. File times follow the real clock and rows the test's.
func (s *testServer) cleanUpAfter(delay time.Duration) {
	s.t.Helper()
	s.clock.Advance(delay)
	require.NoError(s.t, job.CleanUp(s.t.Context(), s.Store, s.Storage, time.Now().Add(delay)))
}

func (s *testServer) listFiles(bucketName string) []string {
	s.t.Helper()
	entries, err := os.ReadDir(filepath.Join(s.mediaDirectory, bucketName))
	require.NoError(s.t, err)
	return convertAll(entries, os.DirEntry.Name)
}

func TestCleanUp_DeletesOnlyTheImageOfADeletedPost(t *testing.T) {
	forum := newTestForum(t)
	keptPost, deletedPost := forum.createReplyWithPhoto(), forum.createReplyWithPhoto()
	unusedKey := *forum.author.newPostRequestWithPhoto().ImageKey
	forum.author.delete(getPostPath(deletedPost.ID)).requireSuccess()

	forum.cleanUpAfter(2 * time.Hour)

	assert.ElementsMatch(t, []string{keptPost.Image.Key, unusedKey}, forum.listFiles("uploads"))
}

func TestCleanUp_DeletesUploadsThatStayedUnused(t *testing.T) {
	server := newTestServer(t)
	server.importLecture()
	editor := server.createEditor()
	editor.upload("/uploads", photoWithGPS).requireSuccess()
	editor.upload("/editor/recordings", []byte(mp4Header)).requireSuccess()

	server.cleanUpAfter(model.UploadLifetime + time.Hour)

	assert.Empty(t, server.listFiles("uploads"))
	assert.Equal(t, []string{"lecture.mp4"}, server.listFiles("recordings"))
}

func TestCleanUp_DeletesTheUnusedUploadsOfADeletedAccount(t *testing.T) {
	server := newTestServer(t)
	member := server.createMember("member")
	member.upload("/uploads", photoWithGPS).requireSuccess()
	member.delete("/me").requireSuccess()

	server.cleanUpAfter(2 * time.Hour)

	assert.Empty(t, server.listFiles("uploads"))
}
