package cardscan

import (
	"cmp"
	"image"
	"math"
	"slices"
)

const (
	minForegroundContrast = 24
	peakRadiusCells       = 2
	minComponentPixels    = 4
	maxGlyphSize          = 400
	// maxComponentCount bounds the work on a textured background.
	maxComponentCount = 1500
)

// component is a connected set of foreground pixels: a letter, a joined word or a mark.
type component struct {
	pixels       []image.Point
	bounds       image.Rectangle
	peakContrast uint8
}

// findComponents returns the components of a contrast image that have the size of text.
func findComponents(contrast *image.Gray) []component {
	isForeground := thresholdLocally(contrast)
	var components []component
	for index := range isForeground {
		if !isForeground[index] {
			continue
		}
		found := extractComponent(contrast, isForeground, getPoint(contrast, index))
		if len(found.pixels) >= minComponentPixels && max(found.bounds.Dx(), found.bounds.Dy()) <= maxGlyphSize {
			components = append(components, found)
		}
	}
	slices.SortStableFunc(components, func(a, b component) int { return cmp.Compare(b.peakContrast, a.peakContrast) })
	return components[:min(len(components), maxComponentCount)]
}

// thresholdLocally marks the pixels near the highest contrast around them, so that grey text survives beside black text.
func thresholdLocally(contrast *image.Gray) []bool {
	peaks := image.NewGray(image.Rect(0, 0, contrast.Rect.Dx()/cellSize+1, contrast.Rect.Dy()/cellSize+1))
	getCellIndex := func(pixelIndex int) int {
		cell := getPoint(contrast, pixelIndex).Div(cellSize)
		return peaks.PixOffset(cell.X, cell.Y)
	}
	for index, value := range contrast.Pix {
		cellIndex := getCellIndex(index)
		peaks.Pix[cellIndex] = max(peaks.Pix[cellIndex], value)
	}
	peaks = filterWindows(peaks, image.Pt(peakRadiusCells, peakRadiusCells), slices.Max)
	isForeground := make([]bool, len(contrast.Pix))
	for index, value := range contrast.Pix {
		isForeground[index] = value >= minForegroundContrast && value >= peaks.Pix[getCellIndex(index)]/5*2
	}
	return isForeground
}

// extractComponent flood-fills from start, and clears the pixels that it takes in isForeground.
func extractComponent(contrast *image.Gray, isForeground []bool, start image.Point) component {
	var result component
	visitPixel := func(point image.Point) {
		if index := contrast.PixOffset(point.X, point.Y); point.In(contrast.Rect) && isForeground[index] {
			isForeground[index] = false
			result.pixels = append(result.pixels, point)
			result.bounds = result.bounds.Union(image.Rectangle{Min: point, Max: point.Add(image.Pt(1, 1))})
			result.peakContrast = max(result.peakContrast, contrast.Pix[index])
		}
	}
	visitPixel(start)
	for index := 0; index < len(result.pixels); index++ {
		for neighbor := range 9 {
			visitPixel(result.pixels[index].Add(image.Pt(neighbor%3-1, neighbor/3-1)))
		}
	}
	return result
}

func getPoint(gray *image.Gray, pixelIndex int) image.Point {
	return image.Pt(pixelIndex%gray.Stride, pixelIndex/gray.Stride)
}

// estimateSkew returns the counter-clockwise rotation in degrees, from -90 to 89, that makes the
// text horizontal. The text may then be upside down.
func estimateSkew(components []component) float64 {
	bestAngle, bestScore := 0.0, 0.0
	for angle := -90.0; angle < 90; angle++ {
		if score := scoreProjection(components, angle); score > bestScore {
			bestAngle, bestScore = angle, score
		}
	}
	return bestAngle
}

// scoreProjection is highest at the angle where the components fall into the fewest rows.
func scoreProjection(components []component, angle float64) float64 {
	const rowHeight, samplesPerComponent, rowDistance = 3, 24, 4
	// No rotated coordinate is further from the origin than this.
	const maxCoordinate = 2 * maxWorkingSize
	var profile [2 * maxCoordinate / rowHeight]float64
	sine, cosine := math.Sincos(angle * math.Pi / 180)
	for _, item := range components {
		// Each component counts alike whatever its area, so that a logo cannot outweigh the text.
		weight := math.Pow(float64(item.peakContrast), 2) * min(float64(len(item.pixels))/samplesPerComponent/2, 1)
		for sample := range samplesPerComponent {
			pixel := item.pixels[sample*len(item.pixels)/samplesPerComponent]
			profile[int(float64(pixel.Y)*cosine-float64(pixel.X)*sine+maxCoordinate)/rowHeight] += weight
		}
	}
	score := 0.0
	for row := rowDistance; row < len(profile); row++ {
		difference := profile[row] - profile[row-rowDistance]
		score += difference * difference
	}
	return score
}
