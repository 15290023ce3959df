package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// File is a file under STORAGE_DIR.
type File struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Kind           api.AttachmentKind
	MIME           string `gorm:"column:mime"`
	Name           string
	SizeBytes      int64
	DurationMs     int
	ExpiresAt      *time.Time
}

// ToAttachment returns an attachment that refers to the file.
func (f File) ToAttachment() Attachment {
	return Attachment{
		FileID: &f.ID, Kind: f.Kind, MIME: f.MIME, Name: f.Name, SizeBytes: f.SizeBytes, DurationMs: f.DurationMs,
	}
}

// Attachment is a file of a message. At most one of FileID, Reference and RemoteURL is set;
// with none, the file is unavailable.
type Attachment struct {
	FileID *uuid.UUID `json:"fileId,omitempty"`
	// Reference is the connector's key for a file that is not downloaded yet.
	Reference string `json:"reference,omitempty"`
	// RemoteURL is the address of a file that the platform's policy forbids storing.
	RemoteURL  string             `json:"remoteUrl,omitempty"`
	Kind       api.AttachmentKind `json:"kind"`
	MIME       string             `json:"mime,omitempty"`
	Name       string             `json:"name,omitempty"`
	SizeBytes  int64              `json:"sizeBytes,omitempty"`
	DurationMs int                `json:"durationMs,omitempty"`
}
