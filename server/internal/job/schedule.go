// Package job runs periodic work on one server instance at a time.
package job

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"canthus/internal/store"
)

// Job is periodic work. Name also identifies its advisory lock.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// RunSchedule runs each of jobs at its interval until ctx ends, and then waits for those in progress.
func RunSchedule(ctx context.Context, database *store.Store, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover must be the inner wrapper: after a panic passes through SkipIfStillRunning, it skips the job forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := database.RunExclusively(ctx, job.Name, job.Run); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
