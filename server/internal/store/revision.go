package store

import "context"

// transactWithCounter runs write in a transaction that holds the lock on the named revision counter.
func (s *Store) transactWithCounter(ctx context.Context, counterName string, write func(tx *Store) error) error {
	return s.Transact(ctx, func(tx *Store) error {
		if _, err := tx.advanceRevision(ctx, counterName, 0); err != nil {
			return err
		}
		return write(tx)
	})
}

// advanceRevision adds increment to the named counter, locks it until the transaction ends and returns its value.
func (s *Store) advanceRevision(ctx context.Context, counterName string, increment int) (int64, error) {
	var revision int64
	err := s.query(ctx).Raw(`
		INSERT INTO revision_counters (name, revision) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET revision = revision_counters.revision + excluded.revision
		RETURNING revision`, counterName, increment).Scan(&revision).Error
	return revision, err
}
