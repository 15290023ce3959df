package cardscan

import (
	"cmp"
	"image"
	"image/color"
	"math"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	minLineHeight = 10
	maxMarkWidth  = 60
	// maxLineCount bounds Tesseract's work for one photo.
	maxLineCount = 30
	// A line is scaled to lineImageHeight pixels and given a white margin.
	lineImageHeight = 44
	lineImageMargin = 14
)

// region is a rectangle that holds one line of text, or a part of one while lines are being formed.
type region struct {
	bounds image.Rectangle
	// glyphHeight is the height of the tallest component.
	glyphHeight  int
	peakContrast uint8
}

// lineImage is one line as dark text on white. bounds is its position on the deskewed card.
type lineImage struct {
	pixels image.Image
	bounds image.Rectangle
}

// findLineImages deskews a photo and crops its lines. Tesseract's own layout analysis drops the dots
// of Arabic letters, and splits a card differently in each language.
func findLineImages(gray *image.Gray) []lineImage {
	contrast := computeContrast(gray)
	contrast = convertToGray(imaging.Rotate(contrast, estimateSkew(findComponents(contrast)), color.Black))
	var lines []lineImage
	for _, line := range groupIntoLines(findComponents(contrast)) {
		lines = append(lines, lineImage{pixels: cropLine(contrast, line), bounds: line.bounds})
	}
	return lines
}

func groupIntoLines(components []component) []region {
	regions := make([]region, len(components))
	for index, item := range components {
		regions[index] = region{bounds: item.bounds, glyphHeight: item.bounds.Dy(), peakContrast: item.peakContrast}
	}
	// A hyphen that joins a word as its mark can close the gap to the next word, hence the second round.
	for range 2 {
		regions = attachMarks(mergeNeighbors(regions))
	}
	regions = slices.DeleteFunc(regions, func(line region) bool {
		return line.bounds.Dy() < minLineHeight || line.bounds.Dx() < line.bounds.Dy()*3/2
	})
	slices.SortStableFunc(regions, func(a, b region) int { return cmp.Compare(b.peakContrast, a.peakContrast) })
	return regions[:min(len(regions), maxLineCount)]
}

// mergeNeighbors joins regions until no two are on one line.
func mergeNeighbors(regions []region) []region {
	var merged []region
	for _, current := range regions {
		isNeighbor := func(other region) bool { return areOnOneLine(current, other) }
		for index := slices.IndexFunc(merged, isNeighbor); index >= 0; index = slices.IndexFunc(merged, isNeighbor) {
			current = joinRegions(current, merged[index])
			merged = slices.Delete(merged, index, index+1)
		}
		merged = append(merged, current)
	}
	return merged
}

func joinRegions(a, b region) region {
	return region{
		bounds: a.bounds.Union(b.bounds), glyphHeight: max(a.glyphHeight, b.glyphHeight), peakContrast: max(a.peakContrast, b.peakContrast),
	}
}

// areOnOneLine reports whether a and b are alike, overlap vertically and are at most a wide space apart.
func areOnOneLine(a, b region) bool {
	height := min(a.bounds.Dy(), b.bounds.Dy())
	gap, joined := measureGap(a.bounds, b.bounds), joinRegions(a, b)
	areAlike := joined.glyphHeight <= height*5/2 && joined.peakContrast/2 <= min(a.peakContrast, b.peakContrast)
	return areAlike && -gap.Y >= height/2 && gap.X <= height*3/2 && joined.bounds.Dy() <= 2*joined.glyphHeight
}

// attachMarks joins each dot, accent and punctuation mark to the nearest line.
func attachMarks(regions []region) []region {
	slices.SortStableFunc(regions, func(a, b region) int { return cmp.Compare(b.bounds.Dy(), a.bounds.Dy()) })
	// Distances are measured to bareLines, or a line would grow from mark to mark into the next one.
	var bareLines, lines []region
	for _, current := range regions {
		nearestIndex, nearestGap := -1, math.MaxInt
		for index, line := range bareLines {
			if gap := measureGap(current.bounds, line.bounds); isMarkOf(current, line) && max(gap.X, gap.Y) < nearestGap {
				nearestIndex, nearestGap = index, max(gap.X, gap.Y)
			}
		}
		if nearestIndex >= 0 {
			lines[nearestIndex] = joinRegions(lines[nearestIndex], current)
		} else {
			bareLines, lines = append(bareLines, current), append(lines, current)
		}
	}
	return lines
}

func isMarkOf(mark, line region) bool {
	height := line.bounds.Dy()
	gap := measureGap(mark.bounds, line.bounds)
	// A tall sliver of the card's edge is no line, and a whole line beside a logo is no mark.
	isSmall := line.bounds.Dx() >= height/2 && mark.bounds.Dy() <= height/2 && mark.bounds.Dx() <= min(height, maxMarkWidth)
	return isSmall && mark.peakContrast >= line.peakContrast/3 && gap.Y <= height/4 && gap.X <= height/2
}

// measureGap returns the space between a and b on each axis, which is negative where they overlap.
func measureGap(a, b image.Rectangle) image.Point {
	return a.Union(b).Size().Sub(a.Size()).Sub(b.Size())
}

func cropLine(contrast *image.Gray, line region) image.Image {
	cropped := imaging.Crop(contrast, line.bounds.Inset(-line.bounds.Dy()/8))
	scaled := convertToGray(imaging.Resize(cropped, 0, lineImageHeight, imaging.CatmullRom))
	peak := int(line.peakContrast)
	// Below this level the contrast is noise, which Tesseract would read as punctuation.
	noiseLevel := peak / 8
	for index, value := range scaled.Pix {
		scaled.Pix[index] = uint8(255 - min(max(int(value)-noiseLevel, 0)*255/(peak-noiseLevel), 255))
	}
	size := scaled.Rect.Inset(-lineImageMargin).Size()
	return imaging.PasteCenter(imaging.New(size.X, size.Y, color.White), scaled)
}
