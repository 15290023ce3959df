package channel

import (
	"strings"

	"github.com/rivo/uniseg"

	"karwan/api"
	"karwan/internal/model"
)

// Part is the content of one platform message.
type Part struct {
	Text        string
	Attachments []model.Attachment
}

// SplitMessage divides a message into parts that the platform accepts: each file, then the text.
// The text becomes the caption of the last file when it fits.
func (c Capabilities) SplitMessage(text string, attachments []model.Attachment) []Part {
	if c.SendsWholeMessage {
		return []Part{{Text: text, Attachments: attachments}}
	}
	var parts []Part
	for _, attachment := range attachments {
		parts = append(parts, Part{Attachments: []model.Attachment{attachment}})
	}
	if last := len(parts) - 1; last >= 0 && acceptsCaption(attachments[last].Kind) && c.MeasureText(text) <= c.MaxCaptionLength {
		parts[last].Text = text
		return parts
	}
	for text != "" {
		length := c.findSplitIndex(text)
		// Platforms reject a message of white space only.
		if strings.TrimSpace(text[:length]) != "" {
			parts = append(parts, Part{Text: text[:length]})
		}
		text = text[length:]
	}
	return parts
}

func acceptsCaption(kind api.AttachmentKind) bool {
	return kind == api.AttachmentKindImage || kind == api.AttachmentKindVideo || kind == api.AttachmentKindDocument
}

// findSplitIndex returns the byte length of the first part of text. The part ends after white
// space in its second half when there is any, and otherwise between grapheme clusters.
func (c Capabilities) findSplitIndex(text string) int {
	limitIndex := c.findLimitIndex(text)
	if limitIndex == len(text) {
		return limitIndex
	}
	graphemeEnd, spaceEnd := 0, 0
	for graphemes := uniseg.NewGraphemes(text); graphemes.Next(); {
		_, end := graphemes.Positions()
		if end > limitIndex {
			break
		}
		graphemeEnd = end
		if strings.TrimSpace(graphemes.Str()) == "" {
			spaceEnd = end
		}
	}
	switch {
	case spaceEnd > limitIndex/2:
		return spaceEnd
	case graphemeEnd > 0:
		return graphemeEnd
	}
	return limitIndex
}

// findLimitIndex returns the byte length of the longest prefix of text within MaxTextLength.
func (c Capabilities) findLimitIndex(text string) int {
	length := 0
	for index, character := range text {
		length += c.MeasureText(string(character))
		if length > c.MaxTextLength {
			return index
		}
	}
	return len(text)
}
