package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// slogAdapter implements asynq.Logger.
type slogAdapter struct{}

func (slogAdapter) Debug(args ...any) { slog.Debug(fmt.Sprint(args...)) }
func (slogAdapter) Info(args ...any)  { slog.Info(fmt.Sprint(args...)) }
func (slogAdapter) Warn(args ...any)  { slog.Warn(fmt.Sprint(args...)) }
func (slogAdapter) Error(args ...any) { slog.Error(fmt.Sprint(args...)) }

func (a slogAdapter) Fatal(args ...any) {
	a.Error(args...)
	os.Exit(1)
}
