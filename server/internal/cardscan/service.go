// Package cardscan reads the fields of a contact from a photo of a business card.
package cardscan

import (
	"bytes"
	"context"
	"errors"
	"image"
	"slices"
	"time"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/infra"
	"karwan/internal/model"
	"karwan/internal/phone"
	"karwan/internal/ratelimit"
)

// MaxImageBytes is the size limit of an uploaded photo.
const MaxImageBytes = 5 << 20

const (
	maxPixelCount      = 25_000_000
	maxConcurrentScans = 2
	// scanTimeout includes the wait for a free slot.
	scanTimeout = 45 * time.Second
)

var (
	supportedFormats = []string{"jpeg", "png", "webp"}
	scanLimit        = ratelimit.Limit{Name: "card_scan", Rate: 20, Burst: 60, Period: time.Minute}
)

// Extractor reads a business card.
type Extractor interface {
	// ExtractFields returns an empty string for each field that photo does not show.
	ExtractFields(ctx context.Context, photo image.Image) (api.CardFields, error)
}

// Service bounds the pixels, concurrency and time of scans. It stores no photo.
type Service struct {
	infra.Resources
	extractor Extractor
	slots     *semaphore.Weighted
}

// NewService returns a service that reads cards with extractor.
func NewService(resources infra.Resources, extractor Extractor) *Service {
	return &Service{Resources: resources, extractor: extractor, slots: semaphore.NewWeighted(maxConcurrentScans)}
}

// ExtractCard reads the image file content. The phone is in E.164 form when it is a possible number.
func (s *Service) ExtractCard(ctx context.Context, actor model.Actor, content []byte) (api.CardFields, error) {
	if err := s.Limiter.Check(ctx, scanLimit, actor.UserID.String()); err != nil {
		return api.CardFields{}, err
	}
	if err := validateImage(content); err != nil {
		return api.CardFields{}, err
	}
	var organization model.Organization
	if err := s.DB.WithContext(ctx).Select("country").Take(&organization, "id = ?", actor.OrganizationID).Error; err != nil {
		return api.CardFields{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, scanTimeout)
	defer cancel()
	fields, err := s.scanImage(ctx, content)
	if err != nil && errors.Is(ctx.Err(), context.DeadlineExceeded) {
		return api.CardFields{}, apperror.New(api.ErrorCodeUnavailable, "the card scan exceeded its timeout of %s", scanTimeout)
	}
	if number, ok := phone.NormalizeNumber(fields.Phone, organization.Country); ok {
		fields.Phone = number
	}
	return fields, err
}

// scanImage takes a slot before it decodes, because a decoded photo is the largest allocation.
func (s *Service) scanImage(ctx context.Context, content []byte) (api.CardFields, error) {
	if err := s.slots.Acquire(ctx, 1); err != nil {
		return api.CardFields{}, err
	}
	defer s.slots.Release(1)
	photo, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return api.CardFields{}, apperror.NewForField("file", api.ErrorCodeFileMalformed, "file cannot be decoded: %v", err)
	}
	return s.extractor.ExtractFields(ctx, photo)
}

// validateImage reads only the header, so that a small file cannot claim a large allocation.
func validateImage(content []byte) error {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(supportedFormats, format) || min(config.Width, config.Height) == 0 {
		return apperror.NewForField("file", api.ErrorCodeFileUnsupported, "file must be a JPEG, PNG or WebP image")
	}
	if config.Width*config.Height > maxPixelCount {
		return apperror.NewForField("file", api.ErrorCodeImageTooLarge,
			"file must have at most %d pixels, got %d by %d", maxPixelCount, config.Width, config.Height)
	}
	return nil
}
