package api

import (
	"context"
	"fmt"
	"net/http"

	"canthus/internal/media"
)

// fileResponse serves a stored file with support for Range, If-Range and If-None-Match.
type fileResponse struct {
	request      *http.Request
	bucket       media.Bucket
	key          string
	cacheControl string
}

func newFileResponse(ctx context.Context, bucket media.Bucket, key, cacheControl string) fileResponse {
	return fileResponse{request: getGinContext(ctx).Request, bucket: bucket, key: key, cacheControl: cacheControl}
}

func (r fileResponse) write(w http.ResponseWriter) error {
	file, err := r.bucket.Open(r.key)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	w.Header().Set("Cache-Control", r.cacheControl)
	w.Header().Set("ETag", fmt.Sprintf(`"%x-%x"`, info.ModTime().UnixNano(), info.Size()))
	http.ServeContent(w, r.request, r.key, info.ModTime(), file)
	return nil
}
