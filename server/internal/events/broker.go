// Package events delivers a user's events to their sockets on every server instance.
//
// Delivery is best effort: an event only prompts the app to sync, so a lost one loses no data.
package events

import (
	"sync"

	"github.com/google/uuid"

	"hullkeep/server/internal/openapi"
)

const (
	subscriptionBufferSize = 16
	outboxBufferSize       = 4096
)

// Broker fans events out to the subscribers of this instance, and through RunRelay to other instances.
type Broker struct {
	instanceID uuid.UUID
	outbox     chan envelope

	mutex             sync.Mutex
	subscribersByUser map[uuid.UUID]map[chan openapi.ServerEvent]struct{}
}

// NewBroker returns a Broker without subscribers.
func NewBroker() *Broker {
	return &Broker{
		instanceID:        uuid.New(),
		outbox:            make(chan envelope, outboxBufferSize),
		subscribersByUser: map[uuid.UUID]map[chan openapi.ServerEvent]struct{}{},
	}
}

// Subscribe returns a channel that receives the events of userID until unsubscribe is called.
func (b *Broker) Subscribe(userID uuid.UUID) (events <-chan openapi.ServerEvent, unsubscribe func()) {
	subscriber := make(chan openapi.ServerEvent, subscriptionBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscribersByUser[userID] == nil {
		b.subscribersByUser[userID] = map[chan openapi.ServerEvent]struct{}{}
	}
	b.subscribersByUser[userID][subscriber] = struct{}{}

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscribersByUser[userID], subscriber)
		if len(b.subscribersByUser[userID]) == 0 {
			delete(b.subscribersByUser, userID)
		}
	}
}

// Publish sends event to the subscribers of userID without waiting for them or for Redis.
func (b *Broker) Publish(userID uuid.UUID, event openapi.ServerEvent) {
	b.deliverEvent(userID, event)
	select {
	case b.outbox <- envelope{InstanceID: b.instanceID, UserID: userID, Event: event}:
	default:
	}
}

func (b *Broker) deliverEvent(userID uuid.UUID, event openapi.ServerEvent) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscriber := range b.subscribersByUser[userID] {
		select {
		case subscriber <- event:
		default: // The events that fill the buffer will prompt a sync.
		}
	}
}
