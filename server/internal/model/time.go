package model

import (
	"time"
)

// ClampTime limits a time from a phone or a feed, which can be wrong, to the range from 1970 to now.
func ClampTime(reportedTime, now time.Time) time.Time {
	return time.UnixMilli(min(max(reportedTime.UnixMilli(), 0), now.UnixMilli())).UTC()
}
