package events

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hullkeep/server/internal/openapi"
)

func TestPublishDoesNotBlockOnStalledRelayOrSubscriber(t *testing.T) {
	broker, userID := NewBroker(), uuid.New()
	events, unsubscribe := broker.Subscribe(userID)
	defer unsubscribe()

	for range outboxBufferSize + 1 {
		broker.Publish(userID, openapi.ServerEvent{})
	}

	assert.Len(t, events, subscriptionBufferSize)
}

func TestUnsubscribeEndsOnlyThatSubscription(t *testing.T) {
	broker, userID := NewBroker(), uuid.New()
	endedEvents, unsubscribe := broker.Subscribe(userID)
	activeEvents, _ := broker.Subscribe(userID)

	unsubscribe()
	broker.Publish(userID, openapi.ServerEvent{})

	assert.Empty(t, endedEvents)
	assert.Len(t, activeEvents, 1)
}
