// Package account stores users and their settings.
package account

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hullkeep/server/internal/openapi"
)

// The reasons for which a signed token has no user.
var (
	ErrDeleted     = errors.New("the account is deleted")
	ErrUnknownUser = errors.New("the user does not exist")
)

var fallbackSettings = openapi.AccountSettings{
	FuelUnit:   openapi.FuelUnitL,
	LengthUnit: openapi.LengthUnitM,
	Currency:   "USD",
}

// User is a row of the users table.
type User struct {
	ID        uuid.UUID
	Email     string
	Settings  openapi.AccountSettings `gorm:"embedded"`
	PushToken *string
	CreatedAt time.Time
	Sync      SyncState `gorm:"embedded"`
}

// SyncState summarizes a user's records, and changes only under the lock of LockUser.
type SyncState struct {
	Epoch           uuid.UUID `gorm:"column:sync_epoch"`
	Revision        int64
	LiveRecordCount int
	TombstoneCount  int
}

type deletedUser struct {
	ID uuid.UUID
}

// FindUser returns an authenticated user, or ErrDeleted or ErrUnknownUser if the row has since been removed.
func FindUser(db *gorm.DB, userID uuid.UUID, clauses ...clause.Expression) (User, error) {
	var user User
	err := db.Clauses(clauses...).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, cmp.Or(CheckNotDeleted(db, userID), ErrUnknownUser)
	}
	if err != nil {
		return User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}

// LockUser is FindUser with a row lock, which serializes the user's writes until tx ends.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return FindUser(tx, userID, clause.Locking{Strength: clause.LockingStrengthUpdate})
}

// FindOrCreateUser returns the user with email; defaultSettings may be nil and applies only to a new user.
func FindOrCreateUser(tx *gorm.DB, email string, defaultSettings *openapi.AccountSettings) (User, error) {
	user := User{ID: uuid.New(), Email: email, Settings: fallbackSettings, Sync: SyncState{Epoch: uuid.New()}}
	if defaultSettings != nil {
		user.Settings = *defaultSettings
	}
	// DO NOTHING would return no row, so the conflict rewrites email with the same value.
	keepExistingUser := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"email"}),
	}
	if err := tx.Clauses(keepExistingUser, clause.Returning{}).Create(&user).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	return user, nil
}

// CheckNotDeleted returns ErrDeleted only for a recorded deletion, because that error
// makes a phone erase its copy. A user can also be missing after a database restore.
func CheckNotDeleted(db *gorm.DB, userID uuid.UUID) error {
	var rowCount int64
	if err := db.Model(&deletedUser{}).Where("id = ?", userID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("read deleted user %s: %w", userID, err)
	}
	if rowCount > 0 {
		return ErrDeleted
	}
	return nil
}
