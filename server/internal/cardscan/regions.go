package cardscan

import (
	"cmp"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	minLineHeight = 10
	// maxLineCount bounds Tesseract's work for one photo.
	maxLineCount = 30
	// A line is scaled to lineImageHeight pixels and given a white margin.
	lineImageHeight = 44
	lineImageMargin = 14
)

// region is a rectangle that holds one line of text, or a part of one while lines are being formed.
type region struct {
	bounds       image.Rectangle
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
		regions[index] = region{bounds: item.bounds, peakContrast: item.peakContrast}
	}
	for previousCount := 0; previousCount != len(regions); {
		previousCount = len(regions)
		regions = mergeRegions(mergeRegions(regions, areOnOneLine), isMarkOf)
	}
	regions = slices.DeleteFunc(regions, func(line region) bool {
		return line.bounds.Dy() < minLineHeight || line.bounds.Dx() < line.bounds.Dy()*3/2
	})
	slices.SortStableFunc(regions, func(a, b region) int { return cmp.Compare(b.peakContrast, a.peakContrast) })
	return regions[:min(len(regions), maxLineCount)]
}

// mergeRegions joins pairs of regions until shouldMerge holds for none, in either order.
func mergeRegions(regions []region, shouldMerge func(a, b image.Rectangle) bool) []region {
	var merged []region
	for _, current := range regions {
		isMergeable := func(other region) bool {
			return shouldMerge(current.bounds, other.bounds) || shouldMerge(other.bounds, current.bounds)
		}
		for index := slices.IndexFunc(merged, isMergeable); index >= 0; index = slices.IndexFunc(merged, isMergeable) {
			current.bounds = current.bounds.Union(merged[index].bounds)
			current.peakContrast = max(current.peakContrast, merged[index].peakContrast)
			merged = slices.Delete(merged, index, index+1)
		}
		merged = append(merged, current)
	}
	return merged
}

// areOnOneLine reports whether a and b have similar heights, overlap vertically and are at most a wide space apart.
func areOnOneLine(a, b image.Rectangle) bool {
	height := min(a.Dy(), b.Dy())
	gap := measureGap(a, b)
	return max(a.Dy(), b.Dy()) <= 2*height && -gap.Y >= height/2 && gap.X <= height*3/2
}

// isMarkOf reports whether mark is a dot, an accent or punctuation of line.
func isMarkOf(mark, line image.Rectangle) bool {
	height := line.Dy()
	gap := measureGap(mark, line)
	return mark.Dy() <= height/2 && mark.Dx() <= height && line.Dx() > height && gap.Y <= height/5 && gap.X <= height/2
}

// measureGap returns the space between a and b on each axis, which is negative where they overlap.
func measureGap(a, b image.Rectangle) image.Point {
	return a.Union(b).Size().Sub(a.Size()).Sub(b.Size())
}

func cropLine(contrast *image.Gray, line region) image.Image {
	cropped := imaging.Crop(contrast, line.bounds.Inset(-2))
	scaled := convertToGray(imaging.Resize(cropped, 0, lineImageHeight, imaging.CatmullRom))
	for index, value := range scaled.Pix {
		scaled.Pix[index] = uint8(255 - min(int(value)*255/int(line.peakContrast), 255))
	}
	size := scaled.Rect.Inset(-lineImageMargin).Size()
	return imaging.PasteCenter(imaging.New(size.X, size.Y, color.White), scaled)
}
