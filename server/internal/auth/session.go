package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hullkeep/server/internal/account"
)

// sessionLifetime is long because boats are laid up for months.
const sessionLifetime = 365 * 24 * time.Hour

// Session is one sign-in on one device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Grant is a bearer token with its user.
type Grant struct {
	Token string
	User  account.User
}

// Authenticate returns the session of token, account.ErrDeleted or ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	claimed, err := parseToken(token, s.secret)
	if err != nil {
		return Session{}, ErrInvalidToken
	}
	db := s.db.WithContext(ctx)
	var session Session
	err = db.Take(&session, "id = ? AND user_id = ? AND expires_at > now()", claimed.ID, claimed.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, cmp.Or(account.CheckNotDeleted(db, claimed.UserID), ErrInvalidToken)
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// RefreshSession extends session and returns a new token; earlier tokens stay valid until they expire.
func (s *Service) RefreshSession(ctx context.Context, session Session) (Grant, error) {
	db := s.db.WithContext(ctx)
	session.ExpiresAt = time.Now().Add(sessionLifetime)
	if err := db.Model(&session).Update("expires_at", session.ExpiresAt).Error; err != nil {
		return Grant{}, fmt.Errorf("extend session: %w", err)
	}
	user, err := account.FindUser(db, session.UserID)
	if err != nil {
		return Grant{}, err
	}
	token, err := signToken(session, s.secret)
	return Grant{Token: token, User: user}, err
}

// RevokeSession invalidates every token of session.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) createSession(tx *gorm.DB, userID uuid.UUID) (token string, err error) {
	session := Session{ID: uuid.New(), UserID: userID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return signToken(session, s.secret)
}
