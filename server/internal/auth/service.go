// Package auth signs users in with mailed one-time codes and manages their sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/mail"
)

// The reasons for which a sign-in or a token is refused.
var (
	ErrInvalidEmail     = errors.New("email is not a valid address")
	ErrInvalidLoginCode = errors.New("code is wrong, expired or already used")
	ErrRateLimited      = errors.New("too many attempts for this address")
	ErrInvalidToken     = errors.New("the bearer token is missing, invalid, expired or revoked")
)

// Service issues and checks login codes and tokens.
type Service struct {
	db     *gorm.DB
	queue  *jobs.Queue
	sender *mail.Sender
	secret []byte
}

// NewService returns a Service that signs tokens and hashes codes with secret.
func NewService(db *gorm.DB, queue *jobs.Queue, sender *mail.Sender, secret string) *Service {
	return &Service{db: db, queue: queue, sender: sender, secret: []byte(secret)}
}

// PruneExpiredRows deletes expired sessions, and the codes and failures that no limit counts any more.
func (s *Service) PruneExpiredRows(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), time.Now()
	err := errors.Join(
		db.Delete(&Session{}, "expires_at < ?", now).Error,
		db.Delete(&loginCode{}, "created_at < ?", now.Add(-requestLimit.window)).Error,
		db.Delete(&loginFailure{}, "created_at < ?", now.Add(-failureLimit.window)).Error,
	)
	if err != nil {
		return fmt.Errorf("prune expired rows: %w", err)
	}
	return nil
}

// DeleteLoginHistory is the account.DeletionHook that removes the rows keyed by the user's address.
func DeleteLoginHistory(tx *gorm.DB, user account.User) error {
	if err := lockEmail(tx, user.Email); err != nil {
		return err
	}
	return errors.Join(
		tx.Delete(&loginCode{}, "email = ?", user.Email).Error,
		tx.Delete(&loginFailure{}, "email = ?", user.Email).Error,
	)
}
