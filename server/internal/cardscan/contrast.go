package cardscan

import (
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
)

const (
	// A photo is scaled so that its longer side is within these bounds, in pixels.
	minWorkingSize = 1400
	maxWorkingSize = 2048
	// Local statistics are computed on a grid of square cells of cellSize pixels.
	cellSize              = 8
	backgroundRadiusCells = 9
)

// scaleToGray returns photo in greyscale at the working size.
func scaleToGray(photo image.Image) *image.Gray {
	size := photo.Bounds().Size()
	longerSide := max(size.X, size.Y)
	size = size.Mul(min(max(longerSide, minWorkingSize), maxWorkingSize)).Div(longerSide)
	return convertToGray(imaging.Resize(photo, max(size.X, 1), max(size.Y, 1), imaging.CatmullRom))
}

// convertToGray shows transparency as white.
func convertToGray(source *image.NRGBA) *image.Gray {
	gray := image.NewGray(source.Rect)
	for index := range gray.Pix {
		pixel := source.Pix[index*4:][:4]
		luminance := (299*int(pixel[0]) + 587*int(pixel[1]) + 114*int(pixel[2])) / 1000
		gray.Pix[index] = uint8(255 - (255-luminance)*int(pixel[3])/255)
	}
	return gray
}

// computeContrast returns each pixel's absolute difference from the local background. Text is bright
// in the result whether it was printed dark or light, and shadows and coloured panels vanish.
func computeContrast(gray *image.Gray) *image.Gray {
	contrast := estimateBackground(gray)
	// Opening and closing change only what is as thin as a stroke. Bounding the background by them
	// keeps the edges of the card and solid logos from counting as contrast.
	opened := applyMorphology(applyMorphology(gray, erosion), dilation)
	closed := applyMorphology(applyMorphology(gray, dilation), erosion)
	for index, value := range gray.Pix {
		background := min(max(contrast.Pix[index], opened.Pix[index]), closed.Pix[index])
		contrast.Pix[index] = max(value, background) - min(value, background)
	}
	return contrast
}

// estimateBackground takes the median along columns and then rows: a square window would round the card's corners.
func estimateBackground(gray *image.Gray) *image.Gray {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	cells := convertToGray(imaging.Resize(gray, width/cellSize+1, height/cellSize+1, imaging.NearestNeighbor))
	cells = filterWindows(cells, image.Pt(1, backgroundRadiusCells), findMedian)
	cells = filterWindows(cells, image.Pt(backgroundRadiusCells, 0), findMedian)
	return convertToGray(imaging.Resize(cells, width, height, imaging.Linear))
}

// morphology is a mask for pixel values: an erosion is a dilation of the inverted image.
type morphology uint8

const (
	dilation morphology = 0x00
	erosion  morphology = 0xFF
)

// applyMorphology uses a square of 27 pixels, as three passes of growing reach along each axis.
func applyMorphology(source *image.Gray, operation morphology) *image.Gray {
	mask := uint8(operation)
	current, next := slices.Clone(source.Pix), make([]uint8, len(source.Pix))
	for _, offset := range []int{1, 3, 9, source.Stride, 3 * source.Stride, 9 * source.Stride} {
		for index, value := range current {
			before, after := current[max(index-offset, 0)], current[min(index+offset, len(current)-1)]
			next[index] = max(before^mask, value^mask, after^mask) ^ mask
		}
		current, next = next, current
	}
	return &image.Gray{Pix: current, Stride: source.Stride, Rect: source.Rect}
}

// filterWindows replaces each pixel with reduce of the pixels within radius of it.
func filterWindows(source *image.Gray, radius image.Point, reduce func([]uint8) uint8) *image.Gray {
	result := image.NewGray(source.Rect)
	var values []uint8
	for y := range source.Rect.Dy() {
		for x := range source.Rect.Dx() {
			window := image.Rect(x-radius.X, y-radius.Y, x+radius.X+1, y+radius.Y+1).Intersect(source.Rect)
			values = values[:0]
			for row := window.Min.Y; row < window.Max.Y; row++ {
				values = append(values, source.Pix[source.PixOffset(window.Min.X, row):][:window.Dx()]...)
			}
			result.SetGray(x, y, color.Gray{Y: reduce(values)})
		}
	}
	return result
}

func findMedian(values []uint8) uint8 {
	var histogram [256]int
	for _, value := range values {
		histogram[value]++
	}
	var median uint8
	for count := histogram[0]; count <= len(values)/2; count += histogram[median] {
		median++
	}
	return median
}
