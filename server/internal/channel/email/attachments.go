package email

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"slices"
	"strconv"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-message"
	"github.com/jhillyerd/enmime/v2"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
)

var (
	bodyMediaTypes      = []string{"", "text/plain", "text/html", "text/x-amp-html", "text/watch-html"}
	signatureMediaTypes = []string{"application/pkcs7-signature", "application/x-pkcs7-signature", "application/pgp-signature"}
)

// location identifies a mail on its IMAP server.
type location struct {
	Mailbox     string   `json:"mailbox"`
	UIDValidity uint32   `json:"uidValidity"`
	UID         imap.UID `json:"uid"`
}

// partReference is the JSON in an attachment's Reference.
type partReference struct {
	location
	PartID           string `json:"partId"`
	TransferEncoding string `json:"transferEncoding"`
}

func listAttachments(envelope *enmime.Envelope, source location) []model.Attachment {
	var attachments []model.Attachment
	for _, part := range envelope.Root.DepthMatchAll(isAttachment) {
		// A struct of strings and numbers always encodes.
		reference, _ := json.Marshal(partReference{source, part.PartID, part.Header.Get("Content-Transfer-Encoding")})
		attachments = append(attachments, model.Attachment{
			Reference: string(reference),
			Kind:      getAttachmentKind(part.ContentType),
			MIME:      part.ContentType,
			Name:      part.FileName,
			SizeBytes: int64(len(part.Content)),
		})
	}
	return attachments
}

func isAttachment(part *enmime.Part) bool {
	if part.FirstChild != nil || len(part.Content) == 0 || slices.Contains(signatureMediaTypes, part.ContentType) {
		return false
	}
	return part.Disposition == "attachment" || !slices.Contains(bodyMediaTypes, part.ContentType)
}

func getAttachmentKind(mediaType string) api.AttachmentKind {
	switch topLevelType, _, _ := strings.Cut(mediaType, "/"); topLevelType {
	case "image", "video", "audio":
		return api.AttachmentKind(topLevelType)
	}
	return api.AttachmentKindDocument
}

// DownloadMedia fetches one part of a mail. A text file keeps its original bytes.
func (c *Connector) DownloadMedia(ctx context.Context, account channel.Account, reference string) (io.ReadCloser, error) {
	var part partReference
	if err := json.Unmarshal([]byte(reference), &part); err != nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "decode the attachment's reference: %v", err)
	}
	encoded, err := c.fetchPart(ctx, account, part)
	if errors.Is(err, errMailNotFound) {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeNotFound, "%v", err)
	}
	if err != nil {
		return nil, err
	}
	header := message.HeaderFromMap(map[string][]string{"Content-Transfer-Encoding": {part.TransferEncoding}})
	decoded, err := message.New(header, bytes.NewReader(encoded))
	if err != nil {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "the attachment has an unknown transfer encoding")
	}
	return io.NopCloser(decoded.Body), nil
}

func (c *Connector) fetchPart(ctx context.Context, account channel.Account, part partReference) ([]byte, error) {
	settings, err := parseSettings(account.Credentials)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	source, err := c.openMailbox(ctx, settings, part.Mailbox, nil)
	if err != nil {
		return nil, err
	}
	if source.selected.UIDValidity != part.UIDValidity {
		return nil, errMailNotFound // The UID now names another mail.
	}
	return source.fetchSection(part.UID, imap.FetchItemBodySection{Part: parsePartID(part.PartID)})
}

// parsePartID converts enmime's numbering to IMAP's, where the body of a mail with one part is 1 instead of 0.
func parsePartID(partID string) []int {
	return api.ToArray(strings.Split(partID, "."), func(digits string) int {
		number, _ := strconv.Atoi(digits)
		return max(number, 1)
	})
}
