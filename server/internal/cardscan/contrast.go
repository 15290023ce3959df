package cardscan

import (
	"image"
	"image/color"
	"image/draw"

	"github.com/disintegration/imaging"
)

const (
	// A photo is scaled so that its longer side is within these bounds, in pixels.
	minWorkingSize = 1400
	maxWorkingSize = 2048
	// Local statistics are computed on a grid of square cells of cellSize pixels.
	cellSize              = 8
	backgroundRadiusCells = 7
)

// scaleToGray returns photo in greyscale at the working size, with transparency shown as white.
func scaleToGray(photo image.Image) *image.Gray {
	size := photo.Bounds().Size()
	longerSide := max(size.X, size.Y)
	size = size.Mul(min(max(longerSide, minWorkingSize), maxWorkingSize)).Div(longerSide)
	return convertToGray(imaging.Resize(photo, max(size.X, 1), max(size.Y, 1), imaging.CatmullRom))
}

func convertToGray(source image.Image) *image.Gray {
	gray := image.NewGray(source.Bounds())
	draw.Draw(gray, gray.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(gray, gray.Rect, source, gray.Rect.Min, draw.Over)
	return gray
}

// computeContrast returns each pixel's absolute difference from the local median. Text is bright in
// the result whether it was printed dark or light, and shadows and coloured panels vanish.
func computeContrast(gray *image.Gray) *image.Gray {
	width, height := gray.Rect.Dx(), gray.Rect.Dy()
	cells := convertToGray(imaging.Resize(gray, width/cellSize+1, height/cellSize+1, imaging.Box))
	medians := filterWindows(cells, backgroundRadiusCells, findMedian)
	contrast := convertToGray(imaging.Resize(medians, width, height, imaging.Linear))
	for index, background := range contrast.Pix {
		contrast.Pix[index] = max(gray.Pix[index], background) - min(gray.Pix[index], background)
	}
	return contrast
}

// filterWindows replaces each pixel with reduce of the pixels within radius of it.
func filterWindows(source *image.Gray, radius int, reduce func([]uint8) uint8) *image.Gray {
	result := image.NewGray(source.Rect)
	var values []uint8
	for y := range source.Rect.Dy() {
		for x := range source.Rect.Dx() {
			window := image.Rect(x, y, x+1, y+1).Inset(-radius).Intersect(source.Rect)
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
