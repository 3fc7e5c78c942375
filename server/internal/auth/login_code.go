package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"hullkeep/server/internal/account"
	"hullkeep/server/internal/openapi"
)

const (
	codeLifetime = 10 * time.Minute
	// MaxAttemptCount is the number of attempts that one code allows.
	MaxAttemptCount = 5
)

type loginCode struct {
	ID           int64
	Email        string
	Language     openapi.Language
	CodeHMAC     []byte
	AttemptCount int
	IsUsed       bool
	CreatedAt    time.Time
}

func (c loginCode) isActive() bool {
	return !c.IsUsed && c.AttemptCount < MaxAttemptCount && time.Since(c.CreatedAt) < codeLifetime
}

type loginFailure struct {
	ID        int64
	Email     string
	CreatedAt time.Time
}

// RequestLoginCode queues a message with a new code, which replaces the address's previous one.
func (s *Service) RequestLoginCode(ctx context.Context, request openapi.LoginCodeRequest) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	row := loginCode{Email: email, Language: openapi.LanguageEn}
	if request.Language != nil {
		row.Language = *request.Language
	}
	db := s.db.WithContext(ctx)
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := requestLimit.lockAndCheck(tx, email); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return fmt.Errorf("request login code: %w", err)
	}
	if err := s.queue.EnqueueLoginMail(ctx, row.ID); err != nil {
		// A request that sends no message must not count toward requestLimit.
		return errors.Join(err, db.Delete(&row).Error)
	}
	return nil
}

// SendLoginCode generates the code of a request, stores its HMAC and mails it.
func (s *Service) SendLoginCode(ctx context.Context, loginCodeID int64) error {
	db := s.db.WithContext(ctx)
	var row loginCode
	if err := db.Find(&row, loginCodeID).Error; err != nil {
		return fmt.Errorf("read login code %d: %w", loginCodeID, err)
	}
	latest, err := findLatestLoginCode(db, row.Email)
	if err != nil {
		return err
	}
	if latest.ID != loginCodeID || !latest.isActive() {
		return nil
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate login code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := db.Model(&row).Update("code_hmac", s.hashCode(row.Email, code)).Error; err != nil {
		return fmt.Errorf("store login code %d: %w", loginCodeID, err)
	}
	return s.sender.SendLoginCode(ctx, row.Email, row.Language, code)
}

// VerifyLoginCode consumes a code and starts a session, creating the user on first sign-in.
func (s *Service) VerifyLoginCode(ctx context.Context, request openapi.LoginCodeVerification) (Grant, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return Grant{}, err
	}
	var grant Grant
	var isAccepted bool
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := failureLimit.lockAndCheck(tx, email); err != nil {
			return err
		}
		if isAccepted, err = s.consumeLoginCode(tx, email, request.Code); err != nil {
			return err
		}
		if !isAccepted {
			// Returning ErrInvalidLoginCode here would roll back the attempt count.
			return tx.Create(&loginFailure{Email: email}).Error
		}
		if grant.User, err = account.FindOrCreateUser(tx, email, request.DefaultSettings); err != nil {
			return err
		}
		grant.Token, err = s.createSession(tx, grant.User.ID)
		return err
	})
	if err != nil {
		return Grant{}, fmt.Errorf("verify login code: %w", err)
	}
	if !isAccepted {
		return Grant{}, ErrInvalidLoginCode
	}
	return grant, nil
}

// consumeLoginCode counts one attempt on the latest code of email and reports whether code matched.
func (s *Service) consumeLoginCode(tx *gorm.DB, email, code string) (bool, error) {
	row, err := findLatestLoginCode(tx, email)
	if err != nil || !row.isActive() {
		return false, err
	}
	isMatch := hmac.Equal(row.CodeHMAC, s.hashCode(email, code))
	err = tx.Model(&row).Updates(map[string]any{"attempt_count": row.AttemptCount + 1, "is_used": isMatch}).Error
	return isMatch, err
}

// findLatestLoginCode returns the zero value, which is not active, if email has no code.
func findLatestLoginCode(db *gorm.DB, email string) (loginCode, error) {
	var row loginCode
	if err := db.Order("id DESC").Limit(1).Find(&row, "email = ?", email).Error; err != nil {
		return loginCode{}, fmt.Errorf("read latest login code: %w", err)
	}
	return row, nil
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("login-code:" + email + ":" + code))
	return mac.Sum(nil)
}
