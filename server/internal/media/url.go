package media

import (
	"context"
	"fmt"
	"io"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
)

const (
	urlSignaturePurpose = "file-url"
	urlRotationInterval = 24 * time.Hour
	downloadTTL         = time.Hour
)

// BuildURL returns an address of the file that is valid for one to two days. It stays the same
// throughout a day, so that the phone's image cache can use it as a key.
func (s *Store) BuildURL(fileID uuid.UUID) string {
	expiresAt := s.Clock.Now().Truncate(urlRotationInterval).Add(2 * urlRotationInterval)
	expires := strconv.FormatInt(expiresAt.Unix(), 10)
	signature := s.Keys.Sign(urlSignaturePurpose, fileID.String()+":"+expires)
	return fmt.Sprintf("%s/files/%s?expires=%s&signature=%s", s.PublicURL, fileID, expires, signature)
}

// OpenSignedFile opens the file that a URL from BuildURL names. The caller closes content.
func (s *Store) OpenSignedFile(ctx context.Context, fileID, expires, signature string) (file *model.File, content *os.File, err error) {
	now := s.Clock.Now()
	expiresAt, err := strconv.ParseInt(expires, 10, 64)
	if err != nil || now.Unix() >= expiresAt || !s.Keys.Verify(urlSignaturePurpose, fileID+":"+expires, signature) {
		return nil, nil, apperror.New(api.ErrorCodeNotFound, "the file URL is invalid or has expired")
	}
	file, err = database.FindOne[model.File](
		s.DB.WithContext(ctx).Where("id = ? AND (expires_at IS NULL OR expires_at > ?)", fileID, now))
	if err != nil {
		return nil, nil, err
	}
	if file == nil {
		return nil, nil, apperror.NewNotFound("file", fileID)
	}
	content, err = os.Open(s.getPath(file.OrganizationID, file.ID))
	return file, content, err
}

// CreateDownload stores an export for an hour and returns its address.
func (s *Store) CreateDownload(ctx context.Context, organizationID uuid.UUID, name string, content io.Reader) (api.Download, error) {
	file, err := s.CreateFile(ctx, NewFile{
		OrganizationID: organizationID, Name: name, Content: content, MaxBytes: MaxDownloadBytes, TTL: downloadTTL,
	})
	return api.Download{URL: s.BuildURL(file.ID), Name: file.Name, Mime: file.MIME}, err
}

// PresentAttachment converts an attachment to its API form.
func (s *Store) PresentAttachment(attachment model.Attachment) api.Attachment {
	presented := api.Attachment{
		FileID:     attachment.FileID,
		Kind:       attachment.Kind,
		State:      api.AttachmentStateReady,
		Mime:       attachment.MIME,
		Name:       attachment.Name,
		SizeBytes:  attachment.SizeBytes,
		DurationMs: api.ToOptional(attachment.DurationMs),
	}
	switch {
	case attachment.FileID != nil:
		presented.URL = s.BuildURL(*attachment.FileID)
	case attachment.RemoteURL != "":
		presented.URL = attachment.RemoteURL
	case attachment.Reference != "":
		presented.State = api.AttachmentStatePending
	default:
		presented.State = api.AttachmentStateUnavailable
	}
	return presented
}
