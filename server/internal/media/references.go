package media

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/internal/apperror"
	"karwan/internal/model"
)

const deletionBatchSize = 1000

// Retain keeps the organization's files for as long as ownerID, a message or a saved reply, refers
// to them. It returns them as attachments, in the order of fileIDs.
func (s *Store) Retain(tx *gorm.DB, organizationID, ownerID uuid.UUID, fileIDs []uuid.UUID) ([]model.Attachment, error) {
	var attachments []model.Attachment
	for _, fileID := range fileIDs {
		var file model.File
		result := tx.Raw(`
			WITH file AS (
				UPDATE files SET expires_at = NULL WHERE organization_id = ? AND id = ? RETURNING *
			), reference AS (
				INSERT INTO file_references (owner_id, file_id) SELECT ?, id FROM file ON CONFLICT DO NOTHING
			)
			SELECT * FROM file`, organizationID, fileID, ownerID).Scan(&file)
		if result.Error != nil {
			return nil, result.Error
		}
		if result.RowsAffected == 0 {
			return nil, apperror.NewNotFound("file", fileID)
		}
		attachments = append(attachments, file.ToAttachment())
	}
	return attachments, nil
}

// Release ends the references of ownerIDs, a slice of IDs or a subquery. A file with no other
// owner expires at once.
func (s *Store) Release(tx *gorm.DB, ownerIDs any) error {
	// Locking first lets the next statement see a reference that a concurrent Retain adds.
	err := tx.Exec("SELECT FROM files WHERE id IN (SELECT file_id FROM file_references WHERE owner_id IN (?)) FOR NO KEY UPDATE", ownerIDs).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		WITH released AS (DELETE FROM file_references WHERE owner_id IN (?) RETURNING owner_id, file_id)
		UPDATE files SET expires_at = ?
		WHERE id IN (SELECT file_id FROM released) AND NOT EXISTS (
			SELECT FROM file_references
			WHERE file_id = files.id AND owner_id NOT IN (SELECT owner_id FROM released)
		)`, ownerIDs, s.Clock.Now()).Error
}

func (s *Store) deleteExpiredFiles(ctx context.Context) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var files []model.File
		err := tx.Raw(`
			DELETE FROM files WHERE id IN (
				SELECT id FROM files
				WHERE expires_at <= ? AND NOT EXISTS (SELECT FROM file_references WHERE file_id = files.id)
				LIMIT ? FOR UPDATE SKIP LOCKED
			) RETURNING *`, s.Clock.Now(), deletionBatchSize).Scan(&files).Error
		if err != nil {
			return err
		}
		for _, file := range files {
			if err := s.removeContent(file); err != nil {
				return err
			}
		}
		return nil
	})
}
