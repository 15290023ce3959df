package inbox

import (
	"context"
	"time"
)

const (
	searchIndexInterval = 5 * time.Second
	// maxMessagesPerMergeInterval is the highest rate at which a merge ends soon. It continues for as
	// long as new ones arrive, so during a flood the insert that fills the list merges it more cheaply.
	maxMessagesPerMergeInterval = 250
)

// mergeSearchIndexes moves the pending lists of the trigram indexes into their trees, so that no
// webhook waits for that and no search reads a long list. Only the owner of an index may do it.
func (s *Service) mergeSearchIndexes(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var sequence int64
	err := db.Raw("SELECT COALESCE(last_value, 0) FROM pg_sequences WHERE sequencename = 'messages_sequence_seq'").Scan(&sequence).Error
	if err != nil || sequence-s.lastSeenSequence.Swap(sequence) > maxMessagesPerMergeInterval {
		return err
	}
	return db.Exec(`
		SELECT gin_clean_pending_list(oid) FROM pg_class
		WHERE oid IN ('messages_search'::regclass, 'contacts_search'::regclass) AND pg_has_role(relowner, 'USAGE')`).Error
}
