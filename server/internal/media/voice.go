package media

import (
	"bytes"
	"context"
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/model"
)

// The formats of a voice note. It is stored as AAC, because iOS cannot play OGG.
const (
	VoiceMIME = "audio/mp4"
	OpusMIME  = "audio/ogg"
)

const transcodeTimeout = time.Minute

var (
	aacArguments   = []string{"-c:a", "aac", "-b:a", "48k", "-movflags", "+faststart", "-f", "ipod"}
	opusArguments  = []string{"-c:a", "libopus", "-b:a", "32k", "-application", "voip", "-f", "ogg"}
	progressTime   = regexp.MustCompile(`out_time_us=(\d+)`)
	transcodeSlots = semaphore.NewWeighted(int64(runtime.NumCPU()))
)

// CreateVoiceFile replaces the recording source with a file in a format that every phone plays.
func (s *Store) CreateVoiceFile(ctx context.Context, source model.File) (model.File, error) {
	content, duration, err := transcode(ctx, s.getPath(source.OrganizationID, source.ID), aacArguments)
	if err != nil {
		return model.File{}, err
	}
	file, err := s.CreateFile(ctx, NewFile{
		OrganizationID: source.OrganizationID, Name: "voice.m4a", Content: bytes.NewReader(content), MaxBytes: MaxDownloadBytes,
	})
	if err != nil {
		return model.File{}, err
	}
	if err := s.DB.WithContext(ctx).Model(&source).Update("expires_at", s.Clock.Now()).Error; err != nil {
		return model.File{}, err
	}
	file.Kind, file.MIME, file.DurationMs = api.AttachmentKindVoice, VoiceMIME, int(duration.Milliseconds())
	return file, s.DB.WithContext(ctx).Select("kind", "mime", "duration_ms").Updates(&file).Error
}

// ReadFileAsOpus returns a voice file as mono OGG Opus, which WhatsApp and Telegram show as a voice note.
func (s *Store) ReadFileAsOpus(ctx context.Context, organizationID, fileID uuid.UUID) ([]byte, error) {
	content, _, err := transcode(ctx, s.getPath(organizationID, fileID), opusArguments)
	return content, err
}

func transcode(ctx context.Context, inputPath string, outputArguments []string) ([]byte, time.Duration, error) {
	ctx, cancel := context.WithTimeout(ctx, transcodeTimeout)
	defer cancel()
	if err := transcodeSlots.Acquire(ctx, 1); err != nil {
		return nil, 0, err
	}
	defer transcodeSlots.Release(1)
	directory, err := os.MkdirTemp("", "karwan-voice-")
	if err != nil {
		return nil, 0, err
	}
	defer os.RemoveAll(directory)

	outputPath := filepath.Join(directory, "output")
	// The allow-lists keep a playlist that poses as audio from making FFmpeg read other files or URLs.
	inputArguments := []string{
		"-nostdin", "-v", "error", "-progress", "pipe:1", "-protocol_whitelist", "file",
		"-format_whitelist", "ogg,mov,matroska,mp3,aac,wav,amr", "-i", inputPath,
		"-vn", "-map_metadata", "-1", "-ac", "1", "-ar", "48000",
	}
	progress, err := exec.CommandContext(ctx, "ffmpeg", slices.Concat(inputArguments, outputArguments, []string{outputPath})...).Output()
	if errors.Is(err, exec.ErrNotFound) {
		return nil, 0, apperror.New(api.ErrorCodeTranscoderUnavailable, "voice notes need ffmpeg on the server's PATH")
	}
	if err != nil {
		return nil, 0, apperror.New(api.ErrorCodeFileUnsupported, "ffmpeg could not read the recording: %v", err)
	}
	content, err := os.ReadFile(outputPath)
	return content, parseDuration(progress), err
}

// parseDuration returns the latest position in FFmpeg's progress report.
func parseDuration(progress []byte) time.Duration {
	var duration time.Duration
	for _, match := range progressTime.FindAllSubmatch(progress, -1) {
		if microseconds, err := strconv.ParseInt(string(match[1]), 10, 64); err == nil {
			duration = time.Duration(microseconds) * time.Microsecond
		}
	}
	return duration
}
