// Package jobs runs scheduled work, and work that is stored as rows so that it survives a crash.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// Func is one run of a job. It runs on every node, so it must be idempotent or use ClaimNext.
type Func func(ctx context.Context) error

// Runner runs jobs on the system's time. Runs of one job never overlap on a node.
// Add every job before calling Run.
type Runner struct {
	logger     *slog.Logger
	observe    func(name string, err error)
	scheduler  *cron.Cron
	jobsByName map[string]*job
}

type job struct {
	name    string
	run     Func
	mutex   sync.Mutex
	wakeups chan struct{}
}

// NewRunner returns a Runner with no jobs. observe receives the result of each scheduled or woken run.
func NewRunner(logger *slog.Logger, observe func(name string, err error)) *Runner {
	return &Runner{logger: logger, observe: observe, scheduler: cron.New(cron.WithLocation(time.UTC)), jobsByName: map[string]*job{}}
}

// Schedule runs a job at the times of a cron expression such as "@every 1m" or "@hourly".
func (r *Runner) Schedule(name, expression string, run Func) error {
	schedule, err := cron.ParseStandard(expression)
	if err != nil {
		return fmt.Errorf("parse schedule of job %s: %w", name, err)
	}
	r.addJob(name, schedule, run)
	return nil
}

// AddWorker runs a job at start, every sweepInterval, and after each call of wake. Call wake after
// committing a row for the job; it does not block, and a call during a run causes one more run.
func (r *Runner) AddWorker(name string, sweepInterval time.Duration, run Func) (wake func()) {
	added := r.addJob(name, cron.Every(sweepInterval), run)
	added.wake()
	return added.wake
}

// Run runs the jobs until ctx ends, then waits for the runs in progress.
func (r *Runner) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for _, scheduled := range r.jobsByName {
		workers.Go(func() { r.serveWakeups(ctx, scheduled) })
	}
	r.scheduler.Start()
	<-ctx.Done()
	<-r.scheduler.Stop().Done()
	workers.Wait()
}

// RunNow runs the named job once, after any run in progress, and returns its error.
func (r *Runner) RunNow(ctx context.Context, name string) error {
	named, ok := r.jobsByName[name]
	if !ok {
		return fmt.Errorf("no job is named %q", name)
	}
	return named.runOnce(ctx)
}

func (r *Runner) addJob(name string, schedule cron.Schedule, run Func) *job {
	added := &job{name: name, run: run, wakeups: make(chan struct{}, 1)}
	r.jobsByName[name] = added
	r.scheduler.Schedule(schedule, cron.FuncJob(added.wake))
	return added
}

func (r *Runner) serveWakeups(ctx context.Context, scheduled *job) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-scheduled.wakeups:
			err := scheduled.runOnce(ctx)
			r.observe(scheduled.name, err)
			if err != nil && ctx.Err() == nil {
				r.logger.Error("job failed", "job", scheduled.name, "error", err)
			}
		}
	}
}

func (j *job) wake() {
	select {
	case j.wakeups <- struct{}{}:
	default:
	}
}

func (j *job) runOnce(ctx context.Context) (err error) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("job panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	return j.run(ctx)
}
