package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hullkeep/server/internal/events"
	"hullkeep/server/internal/jobs"
	"hullkeep/server/internal/openapi"
)

// DeletionHook removes, in the transaction that deletes user, data that no foreign key cascades to.
type DeletionHook func(tx *gorm.DB, user User) error

// Service reads, updates and deletes accounts.
type Service struct {
	db            *gorm.DB
	broker        *events.Broker
	queue         *jobs.Queue
	deletionHooks []DeletionHook
}

// NewService returns a Service that runs deletionHooks when it deletes an account.
func NewService(db *gorm.DB, broker *events.Broker, queue *jobs.Queue, deletionHooks ...DeletionHook) *Service {
	return &Service{db: db, broker: broker, queue: queue, deletionHooks: deletionHooks}
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return FindUser(s.db.WithContext(ctx), userID)
}

// UpdateSettings stores the fields that update specifies and returns the updated user.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, update openapi.AccountUpdate) (User, error) {
	columns := map[string]any{}
	if update.FuelUnit != nil {
		columns["fuel_unit"] = *update.FuelUnit
	}
	if update.LengthUnit != nil {
		columns["length_unit"] = *update.LengthUnit
	}
	if update.Currency != nil {
		columns["currency"] = *update.Currency
	}
	if update.PushToken.IsSpecified() {
		columns["push_token"] = sql.NullString{String: update.PushToken.GetOrEmpty(), Valid: !update.PushToken.IsNull()}
	}
	if len(columns) > 0 {
		if err := s.db.WithContext(ctx).Model(&User{}).Where("id = ?", userID).Updates(columns).Error; err != nil {
			return User{}, fmt.Errorf("update user %s: %w", userID, err)
		}
		s.broker.Publish(userID, openapi.ServerEvent{Type: openapi.ServerEventTypeAccountUpdated})
	}
	return s.GetUser(ctx, userID)
}

// DeleteUser removes every row of the user in one transaction, and keeps only the ID.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The hooks run before the user's row is locked, which is the lock order of sign-in.
		user, err := FindUser(tx, userID)
		if err != nil {
			return err
		}
		for _, runHook := range s.deletionHooks {
			if err := runHook(tx, user); err != nil {
				return err
			}
		}
		if _, err := LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&user).Error; err != nil {
			return err
		}
		return tx.Create(&deletedUser{ID: userID}).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.queue.TriggerBlobDeletion()
	s.broker.Publish(userID, openapi.ServerEvent{Type: openapi.ServerEventTypeAccountDeleted})
	return nil
}
