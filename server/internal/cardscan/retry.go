package cardscan

import (
	"context"
	"image"

	"github.com/disintegration/imaging"
)

const reliableLineConfidence = 88

// retryPass reads uncertain lines again in one language, from altered images.
type retryPass struct {
	languageName   string
	mode           string
	isNeeded       func(card orientation, lineIndex int) bool
	createVariants func(line image.Image) []image.Image
}

var retryPasses = []retryPass{
	// Sharpening and widening bring out the periods and narrow letters of an address.
	{languageName: english, mode: singleLineMode, isNeeded: isUncertainContactDetail, createVariants: widenLine},
	// The single-line mode often misplaces the baseline of Arabic. The raw mode needs none.
	{languageName: arabic, mode: rawLineMode, isNeeded: isUncertainInEveryLanguage, createVariants: trimVerticalMargins},
}

// improveRecognitions replaces a recognition of card when a variant of its line is read more confidently.
func (p retryPass) improveRecognitions(ctx context.Context, directory string, card orientation) error {
	recognitions := card.recognitions[p.languageName]
	var variants []image.Image
	var lineIndexes []int
	for lineIndex := range recognitions {
		if p.isNeeded(card, lineIndex) {
			for _, variant := range p.createVariants(card.images[lineIndex]) {
				variants, lineIndexes = append(variants, variant), append(lineIndexes, lineIndex)
			}
		}
	}
	if len(variants) == 0 {
		return nil
	}
	batch, err := writeImageBatch(directory, "retry-"+p.languageName, variants)
	if err != nil {
		return err
	}
	results, err := batch.recognizeLines(ctx, p.languageName, p.mode)
	for index, result := range results {
		if lineIndex := lineIndexes[index]; scoreRecognition(result, p.languageName) > scoreRecognition(recognitions[lineIndex], p.languageName) {
			recognitions[lineIndex] = result
		}
	}
	return err
}

func isUncertainContactDetail(card orientation, lineIndex int) bool {
	line := card.recognitions[english][lineIndex]
	return line.getConfidence() < reliableLineConfidence && hasEmailOrPhone(line.getText())
}

func isUncertainInEveryLanguage(card orientation, lineIndex int) bool {
	for _, lines := range card.recognitions {
		if lines[lineIndex].getConfidence() >= reliableLineConfidence {
			return false
		}
	}
	return true
}

func widenLine(line image.Image) []image.Image {
	sharpened, size := imaging.Sharpen(line, 2), line.Bounds().Size()
	return []image.Image{
		sharpened,
		imaging.Resize(line, size.X*5/4, size.Y, imaging.CatmullRom),
		imaging.Resize(sharpened, size.X*5/4, size.Y, imaging.CatmullRom),
	}
}

func trimVerticalMargins(line image.Image) []image.Image {
	return []image.Image{imaging.CropCenter(line, line.Bounds().Dx(), lineImageHeight+4)}
}
