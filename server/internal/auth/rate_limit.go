package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// rateLimit bounds the rows that one address may add to table within window.
type rateLimit struct {
	table       string
	maxRowCount int64
	window      time.Duration
}

var (
	requestLimit = rateLimit{table: "login_codes", maxRowCount: 5, window: time.Hour}
	failureLimit = rateLimit{table: "login_failures", maxRowCount: 20, window: 24 * time.Hour}
)

// lockAndCheck holds the lock of email until tx ends, so parallel requests cannot exceed the limit.
func (l rateLimit) lockAndCheck(tx *gorm.DB, email string) error {
	if err := lockEmail(tx, email); err != nil {
		return err
	}
	var rowCount int64
	err := tx.Table(l.table).Where("email = ? AND created_at > ?", email, time.Now().Add(-l.window)).Count(&rowCount).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", l.table, err)
	}
	if rowCount >= l.maxRowCount {
		return ErrRateLimited
	}
	return nil
}

// lockEmail takes an advisory lock, because an unknown address has no row to lock.
func lockEmail(tx *gorm.DB, email string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error; err != nil {
		return fmt.Errorf("lock address: %w", err)
	}
	return nil
}
