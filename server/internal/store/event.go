package store

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5"

	"canthus/internal/model"
)

const eventChannel = "canthus_events"

// publishEvent sends event to every listener when the transaction commits.
func (s *Store) publishEvent(ctx context.Context, event model.Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return s.query(ctx).Exec("SELECT pg_notify(?, ?)", eventChannel, string(payload)).Error
}

// ListenForEvents calls onListening once, then handle with each event of any instance, in commit order.
// It returns when ctx ends, the connection fails or handle fails.
func (s *Store) ListenForEvents(ctx context.Context, onListening func(), handle func(context.Context, model.Event) error) error {
	return s.withSession(ctx, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "LISTEN "+eventChannel); err != nil {
			return err
		}
		onListening()
		for {
			notification, err := connection.WaitForNotification(ctx)
			if err != nil {
				return err
			}
			var event model.Event
			if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
				return fmt.Errorf("decode event: %w", err)
			}
			if err := handle(ctx, event); err != nil {
				return fmt.Errorf("handle %s event: %w", event.Type, err)
			}
		}
	})
}
