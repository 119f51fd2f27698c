package model

import "time"

// ErrInvalidRecording is the error for an uploaded file that the app's player cannot play.
var ErrInvalidRecording = newError(KindInvalid, "invalid_recording", "This file cannot be played. Use MP4, M4A or MP3.")

// MediaItem is an audio or video recording. Its JSON form is an entry of content/media/media.json.
type MediaItem struct {
	ID           string          `json:"id"`
	Kind         string          `json:"kind"`
	Title        string          `json:"title"`
	Summary      string          `json:"summary"`
	DurationSec  int             `json:"durationSec"`
	RemoteKey    string          `json:"remoteKey"`
	ThumbnailKey *string         `json:"thumbnailKey"`
	Transcript   []TranscriptCue `json:"transcript" gorm:"serializer:json"`
	ByteCount    int64           `json:"-"`
	Position     int             `json:"-"`
	Source       Source          `json:"-"`
	IsDeleted    bool            `json:"-"`
	CreatedAt    time.Time       `json:"-"`
}

// TranscriptCue is the text spoken between two times of a recording.
type TranscriptCue struct {
	StartSec float64 `json:"startSec"`
	EndSec   float64 `json:"endSec"`
	Text     string  `json:"text"`
}
