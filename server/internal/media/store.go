// Package media stores an organization's files under STORAGE_DIR and serves them behind expiring URLs.
package media

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"
	"strings"
	"time"
	"unicode"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/infra"
	"karwan/internal/language"
	"karwan/internal/model"
)

// Size limits.
const (
	MaxUploadBytes   = 25 << 20
	MaxDownloadBytes = 100 << 20
)

const (
	// unreferencedFileTTL lets a phone that uploaded a file and then went offline send it days later.
	unreferencedFileTTL = 7 * 24 * time.Hour
	maxNameLength       = 150
)

// Store holds files. A new file expires unless Retain gives it an owner.
type Store struct {
	infra.Resources
	directory string
}

// NewStore creates directory when it is missing, and registers the clean-up job.
func NewStore(resources infra.Resources, directory string) (*Store, error) {
	directory, err := filepath.Abs(directory)
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIR: %w", err)
	}
	store := &Store{Resources: resources, directory: directory}
	resources.Jobs.HandlePeriodic("media:delete_expired", time.Minute, store.deleteExpiredFiles)
	return store, nil
}

// NewFile describes a file to store.
type NewFile struct {
	OrganizationID uuid.UUID
	Name           string
	Content        io.Reader
	MaxBytes       int64
	// TTL is how long the file is kept without an owner; a week when zero.
	TTL time.Duration
}

// CreateFile stores a file. Its type is read from its content, never from its name.
func (s *Store) CreateFile(ctx context.Context, input NewFile) (model.File, error) {
	file := model.File{
		ID:             model.NewID(),
		OrganizationID: input.OrganizationID,
		ExpiresAt:      new(s.Clock.Now().Add(cmp.Or(input.TTL, unreferencedFileTTL))),
	}
	err := s.writeContent(&file, input)
	if err == nil {
		err = s.DB.WithContext(ctx).Create(&file).Error
	}
	if err != nil {
		return model.File{}, errors.Join(err, s.removeContent(file))
	}
	return file, nil
}

// ReadFile returns a file's content.
func (s *Store) ReadFile(organizationID, fileID uuid.UUID) ([]byte, error) {
	return os.ReadFile(s.getPath(organizationID, fileID))
}

func (s *Store) writeContent(file *model.File, input NewFile) error {
	filePath := s.getPath(file.OrganizationID, file.ID)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o750); err != nil {
		return err
	}
	output, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	file.SizeBytes, err = io.Copy(output, io.LimitReader(input.Content, input.MaxBytes+1))
	if err := errors.Join(err, output.Sync(), output.Close()); err != nil {
		return err
	}
	if file.SizeBytes > input.MaxBytes {
		return apperror.NewForField("file", api.ErrorCodePayloadTooLarge, "file must be at most %d bytes", input.MaxBytes)
	}
	if file.SizeBytes == 0 {
		return apperror.NewForField("file", api.ErrorCodeFileMalformed, "file must not be empty")
	}
	detected, err := mimetype.DetectFile(filePath)
	if err != nil {
		return err
	}
	file.MIME, _, _ = strings.Cut(detected.String(), ";")
	file.Kind = getKind(file.MIME)
	file.Name = cmp.Or(sanitizeName(input.Name), string(file.Kind)+detected.Extension())
	return nil
}

func (s *Store) removeContent(file model.File) error {
	if err := os.Remove(s.getPath(file.OrganizationID, file.ID)); !errors.Is(err, os.ErrNotExist) {
		return err
	}
	return nil
}

func (s *Store) getPath(organizationID, fileID uuid.UUID) string {
	return filepath.Join(s.directory, organizationID.String(), fileID.String())
}

// getKind treats as images only the formats that phones display and that cannot hold a script.
func getKind(mime string) api.AttachmentKind {
	switch {
	case mime == "image/jpeg", mime == "image/png", mime == "image/webp", mime == "image/gif":
		return api.AttachmentKindImage
	case strings.HasPrefix(mime, "video/"):
		return api.AttachmentKindVideo
	case strings.HasPrefix(mime, "audio/"):
		return api.AttachmentKindAudio
	}
	return api.AttachmentKindDocument
}

// sanitizeName removes directories, and the control characters that can disguise an extension.
func sanitizeName(name string) string {
	name = strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, language.SanitizeText(name))
	_, name = path.Split(strings.ReplaceAll(name, `\`, "/"))
	return language.TruncateText(strings.Trim(name, ". "), maxNameLength)
}
