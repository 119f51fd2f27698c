package media

import (
	"bufio"
	"errors"
	"io"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"canthus/internal/model"
)

var recordingExtensions = map[string]string{
	"video/mp4":   ".mp4",
	"video/x-m4v": ".mp4",
	"audio/mp4":   ".m4a",
	"audio/x-m4a": ".m4a",
	"audio/mpeg":  ".mp3",
}

// WriteRecording stores the MP4, M4A or MP3 in content under a new key, and returns the key and the size in bytes.
func (b Bucket) WriteRecording(content io.Reader) (string, int64, error) {
	reader := bufio.NewReader(content)
	header, err := reader.Peek(reader.Size())
	if err != nil && !errors.Is(err, io.EOF) {
		return "", 0, err
	}
	extension, isPlayable := recordingExtensions[mimetype.Detect(header).String()]
	if !isPlayable {
		return "", 0, model.ErrInvalidRecording
	}
	key := uuid.NewString() + extension
	byteCount, err := b.Write(key, reader)
	return key, byteCount, err
}
