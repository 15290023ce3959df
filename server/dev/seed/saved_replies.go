package seed

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"
	"net/http"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/media"
)

type sofaFabric struct {
	name           string
	frame, cushion color.RGBA
}

var sofaFabrics = []sofaFabric{
	{name: "grey", frame: newColor(0x69707A), cushion: newColor(0x8A919B)},
	{name: "green", frame: newColor(0x2F5D4B), cushion: newColor(0x437A64)},
	{name: "sand", frame: newColor(0xB0926A), cushion: newColor(0xCDB28C)},
}

func newColor(hex uint32) color.RGBA {
	return color.RGBA{R: uint8(hex >> 16), G: uint8(hex >> 8), B: uint8(hex), A: 0xFF}
}

func (s *seeder) createSavedReplies(ctx context.Context) error {
	var fileIDs []uuid.UUID
	for _, fabric := range sofaFabrics {
		var content bytes.Buffer
		if err := png.Encode(&content, drawSofa(fabric)); err != nil {
			return err
		}
		file, err := s.server.App.Media.CreateFile(ctx, media.NewFile{
			OrganizationID: s.companyID, Name: "oslo-" + fabric.name + ".png", Content: &content, MaxBytes: media.MaxUploadBytes,
		})
		if err != nil {
			return err
		}
		fileIDs = append(fileIDs, file.ID)
	}
	for _, reply := range []api.SavedReplyInput{
		{Title: "Order confirmed", Text: "Thank you, {name}. Your order is confirmed, and we will call you before delivery."},
		{Title: "Oslo sofa colours", Text: "The Oslo sofa comes in grey, green and sand.", FileIds: &fileIDs},
		{Title: "طلب العنوان", Text: "أهلًا {name}، أرسل لنا عنوانك ورقم هاتفك لنرتب التوصيل."},
		{Title: "گەرەنتی", Text: "هەموو کەلوپەلەکانمان دوو ساڵ گەرەنتییان هەیە."},
	} {
		if err := s.callAsAdmin(ctx, http.MethodPost, "/saved-replies", reply); err != nil {
			return err
		}
	}
	return nil
}

func drawSofa(fabric sofaFabric) image.Image {
	wall, floor, shadow, wood := newColor(0xF1ECE4), newColor(0xDCCFBD), newColor(0xC9BAA5), newColor(0x5B3E28)
	picture := image.NewRGBA(image.Rect(0, 0, 480, 480))
	fillRoundedRectangle(picture, picture.Bounds(), 0, wall)
	fillRoundedRectangle(picture, image.Rect(0, 310, 480, 480), 0, floor)
	fillRoundedRectangle(picture, image.Rect(50, 338, 430, 358), 10, shadow)
	for _, x := range []int{88, 380} {
		fillRoundedRectangle(picture, image.Rect(x, 310, x+12, 350), 4, wood)
	}
	fillRoundedRectangle(picture, image.Rect(76, 160, 404, 322), 26, fabric.frame)
	for _, x := range []int{102, 243} {
		fillRoundedRectangle(picture, image.Rect(x, 174, x+135, 254), 18, fabric.cushion)
		fillRoundedRectangle(picture, image.Rect(x, 259, x+135, 298), 12, fabric.cushion)
	}
	for _, x := range []int{52, 384} {
		fillRoundedRectangle(picture, image.Rect(x, 220, x+44, 322), 20, fabric.frame)
	}
	return picture
}

func fillRoundedRectangle(picture draw.Image, bounds image.Rectangle, radius int, fill color.Color) {
	inner := bounds.Inset(radius)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		distance := max(inner.Min.Y-y, y+1-inner.Max.Y, 0)
		extent := int(math.Sqrt(float64(radius*radius - distance*distance)))
		draw.Draw(picture, image.Rect(inner.Min.X-extent, y, inner.Max.X+extent, y+1), image.NewUniform(fill), image.Point{}, draw.Src)
	}
}
