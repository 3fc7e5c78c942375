package events

import (
	"context"
	"log/slog"
	"sync"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"hullkeep/server/internal/openapi"
)

// RedisChannel is the pub/sub channel that all instances share.
const RedisChannel = "hullkeep:events"

type envelope struct {
	InstanceID uuid.UUID           `json:"instanceId"`
	UserID     uuid.UUID           `json:"userId"`
	Event      openapi.ServerEvent `json:"event"`
}

// RunRelay exchanges events with other instances until ctx is cancelled, reconnecting to Redis as needed.
func (b *Broker) RunRelay(ctx context.Context, redisClient *redis.Client) {
	subscription := redisClient.Subscribe(ctx, RedisChannel)
	var receiver sync.WaitGroup
	receiver.Go(func() { b.receiveMessages(subscription.Channel()) })
	defer receiver.Wait()
	defer subscription.Close()

	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-b.outbox:
			if err := publishEnvelope(ctx, redisClient, outgoing); err != nil {
				slog.Warn("event was not relayed", "type", outgoing.Event.Type, "error", err)
			}
		}
	}
}

func (b *Broker) receiveMessages(messages <-chan *redis.Message) {
	for message := range messages {
		var incoming envelope
		if err := json.Unmarshal([]byte(message.Payload), &incoming); err != nil {
			slog.Warn("relayed event is malformed", "error", err)
			continue
		}
		if incoming.InstanceID != b.instanceID {
			b.deliverEvent(incoming.UserID, incoming.Event)
		}
	}
}

func publishEnvelope(ctx context.Context, redisClient *redis.Client, outgoing envelope) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return err
	}
	return redisClient.Publish(ctx, RedisChannel, payload).Err()
}
