package cardscan

import (
	"context"
	"image"
	"os"
	"slices"
	"sync"
	"unicode/utf8"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"

	"karwan/api"
)

const (
	certainWordConfidence = 75
	// minOrientationMargin is how many more certain characters settle which way up a card is.
	minOrientationMargin = 10
)

// TesseractExtractor is the Extractor that runs the Tesseract program.
type TesseractExtractor struct{}

// ExtractFields implements Extractor.
func (TesseractExtractor) ExtractFields(ctx context.Context, photo image.Image) (api.CardFields, error) {
	languages, err := ListLanguages(ctx)
	if err != nil {
		return api.CardFields{}, err
	}
	images := findLineImages(scaleToGray(photo))
	if len(images) == 0 {
		return api.CardFields{}, nil
	}
	lines, err := readLines(ctx, images, languages)
	return assignFields(lines), err
}

// orientation is a card's lines one way up, with what each language has read in them.
type orientation struct {
	batch        imageBatch
	images       []image.Image
	bounds       []image.Rectangle
	recognitions map[string][]recognition
}

func readLines(ctx context.Context, images []lineImage, languages []string) ([]textLine, error) {
	directory, err := os.MkdirTemp("", "karwan-card-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	original, err := createOrientation(directory, "original", images)
	if err != nil {
		return nil, err
	}
	rotated, err := createOrientation(directory, "rotated", rotateHalfTurn(images))
	if err != nil {
		return nil, err
	}
	upright, err := chooseOrientation(ctx, languages, original, rotated)
	if err != nil {
		return nil, err
	}
	if err := recognizeLanguages(ctx, languages, upright); err != nil {
		return nil, err
	}
	for _, pass := range retryPasses {
		if err := pass.improveRecognitions(ctx, directory, upright); err != nil {
			return nil, err
		}
	}
	return selectLines(upright.bounds, upright.recognitions), nil
}

func createOrientation(directory, name string, lines []lineImage) (result orientation, err error) {
	for _, line := range lines {
		result.images = append(result.images, line.pixels)
		result.bounds = append(result.bounds, line.bounds)
	}
	result.recognitions = map[string][]recognition{}
	result.batch, err = writeImageBatch(directory, name, result.images)
	return result, err
}

func rotateHalfTurn(lines []lineImage) []lineImage {
	rotated := make([]lineImage, len(lines))
	for index, line := range lines {
		bounds := image.Rectangle{Min: line.bounds.Max.Mul(-1), Max: line.bounds.Min.Mul(-1)}
		rotated[index] = lineImage{pixels: imaging.Rotate180(line.pixels), bounds: bounds}
	}
	return rotated
}

// chooseOrientation tries one language after another. English nearly always decides, by the phone and the address.
func chooseOrientation(ctx context.Context, languages []string, original, rotated orientation) (orientation, error) {
	margin := 0
	for _, name := range languages {
		if err := recognizeLanguages(ctx, []string{name}, original, rotated); err != nil {
			return orientation{}, err
		}
		margin += countCertainCharacters(original.recognitions[name]) - countCertainCharacters(rotated.recognitions[name])
		if max(margin, -margin) >= minOrientationMargin {
			break
		}
	}
	if margin < 0 {
		return rotated, nil
	}
	return original, nil
}

// recognizeLanguages adds to each orientation, in parallel, the recognitions of languages that it lacks.
func recognizeLanguages(ctx context.Context, languages []string, orientations ...orientation) error {
	var mutex sync.Mutex
	group, ctx := errgroup.WithContext(ctx)
	for _, target := range orientations {
		missing := slices.DeleteFunc(slices.Clone(languages), func(name string) bool { return target.recognitions[name] != nil })
		for _, name := range missing {
			group.Go(func() error {
				recognitions, err := target.batch.recognizeLines(ctx, name, singleLineMode)
				mutex.Lock()
				defer mutex.Unlock()
				target.recognitions[name] = recognitions
				return err
			})
		}
	}
	return group.Wait()
}

// countCertainCharacters ignores short words, which Tesseract also finds in upside-down text.
func countCertainCharacters(lines []recognition) int {
	count := 0
	for _, item := range slices.Concat(lines...) {
		if length := utf8.RuneCountInString(item.text); length > 3 && item.confidence >= certainWordConfidence {
			count += length
		}
	}
	return count
}
