package cardscan

import (
	"context"
	"errors"
	"fmt"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"karwan/api"
	"karwan/internal/apperror"
)

// Tesseract's names for the languages of a card.
const (
	english  = "eng"
	arabic   = "ara"
	sorani   = "ckb"
	georgian = "kat"
	turkish  = "tur"
)

// The columns of Tesseract's TSV output that are used.
const (
	pageColumn       = 1
	confidenceColumn = 10
	textColumn       = 11
)

// Tesseract's page segmentation modes.
const (
	singleLineMode = "7"
	rawLineMode    = "13"
)

var processSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

// word is a recognized word with Tesseract's confidence, from 0 to 100.
type word struct {
	text       string
	confidence float64
}

// recognition is what one language's model read in one line, in reading order.
type recognition []word

func (r recognition) getText() string {
	texts := make([]string, len(r))
	for index, item := range r {
		texts[index] = item.text
	}
	return strings.Join(texts, " ")
}

// getConfidence returns the mean confidence per character.
func (r recognition) getConfidence() float64 {
	var sum, characterCount float64
	for _, item := range r {
		length := float64(utf8.RuneCountInString(item.text))
		sum += item.confidence * length
		characterCount += length
	}
	return sum / max(characterCount, 1)
}

// ListLanguages returns the languages of a card that the installed Tesseract reads, English first.
func ListLanguages(ctx context.Context) ([]string, error) {
	output, err := runTesseract(ctx, "--list-langs")
	if err != nil {
		return nil, err
	}
	installed := strings.Fields(output)
	if !slices.Contains(installed, english) {
		return nil, apperror.New(api.ErrorCodeOCRUnavailable, "card scans need Tesseract's language file %s.traineddata", english)
	}
	return slices.DeleteFunc([]string{english, arabic, georgian, sorani, turkish}, func(name string) bool {
		return !slices.Contains(installed, name)
	}), nil
}

// imageBatch is a file that lists line images, so that one Tesseract process reads them all.
type imageBatch struct {
	listPath   string
	imageCount int
}

func writeImageBatch(directory, name string, images []image.Image) (imageBatch, error) {
	paths := make([]string, len(images))
	for index, pixels := range images {
		paths[index] = filepath.Join(directory, fmt.Sprintf("%s-%d.png", name, index))
		if err := imaging.Save(pixels, paths[index]); err != nil {
			return imageBatch{}, err
		}
	}
	batch := imageBatch{listPath: filepath.Join(directory, name+".txt"), imageCount: len(images)}
	return batch, os.WriteFile(batch.listPath, []byte(strings.Join(paths, "\n")+"\n"), 0o600)
}

// recognizeLines returns one recognition for each image.
func (b imageBatch) recognizeLines(ctx context.Context, languageName, mode string) ([]recognition, error) {
	output, err := runTesseract(ctx, b.listPath, "stdout", "-l", languageName, "--psm", mode, "--dpi", "300",
		"-c", "tessedit_create_tsv=1", "-c", "tessedit_do_invert=0")
	return parseRecognitions(output, b.imageCount), err
}

func runTesseract(ctx context.Context, arguments ...string) (string, error) {
	if err := processSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer processSlots.Release(1)
	command := exec.CommandContext(ctx, "tesseract", arguments...)
	// The languages run in parallel, and OpenMP's threads would only compete with them.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	output, err := command.Output()
	if errors.Is(err, exec.ErrNotFound) {
		return "", apperror.New(api.ErrorCodeOCRUnavailable, "card scans need tesseract on the server's PATH")
	}
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok {
		return "", fmt.Errorf("run tesseract: %w: %.300s", err, exitError.Stderr)
	}
	return string(output), err
}

// parseRecognitions reads TSV output in which each page is one line of the card.
func parseRecognitions(tsv string, pageCount int) []recognition {
	recognitions := make([]recognition, pageCount)
	for row := range strings.Lines(tsv) {
		columns := strings.Split(row, "\t")
		if len(columns) <= textColumn {
			continue
		}
		page, pageErr := strconv.Atoi(columns[pageColumn])
		confidence, confidenceErr := strconv.ParseFloat(columns[confidenceColumn], 64)
		text := strings.Map(dropInvisibleRune, columns[textColumn])
		if pageErr == nil && confidenceErr == nil && page >= 1 && page <= pageCount && text != "" {
			recognitions[page-1] = append(recognitions[page-1], word{text: text, confidence: confidence})
		}
	}
	return recognitions
}

func dropInvisibleRune(character rune) rune {
	if unicode.IsSpace(character) || !unicode.IsGraphic(character) {
		return -1
	}
	return character
}
