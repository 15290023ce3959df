package channel

import (
	"time"
	"unicode/utf16"

	"karwan/api"
)

const day = 24 * time.Hour

// Capabilities is what Karwan offers on a platform. A zero window means no time limit.
type Capabilities struct {
	api.ChannelCapabilities

	ReactWindow  time.Duration
	EditWindow   time.Duration
	DeleteWindow time.Duration
	// ReplyWindow runs from the customer's last message. HumanReplyWindow replaces it for people.
	ReplyWindow      time.Duration
	HumanReplyWindow time.Duration

	// MeasureText returns a text's length in the unit of MaxTextLength and MaxCaptionLength.
	MeasureText   func(string) int
	MaxTextLength int
	// MaxCaptionLength is zero where a file cannot have a caption.
	MaxCaptionLength int
	CanEditCaption   bool
	// SendsWholeMessage is set where text and files go out together and are never split.
	SendsWholeMessage bool
	// HasThreads is set where one customer can have several conversations.
	HasThreads bool
	// NeedsOpusVoice is set where only OGG Opus shows as a voice note.
	NeedsOpusVoice bool
}

var capabilitiesByType = map[api.ChannelType]Capabilities{
	api.ChannelTypeWhatsappCloud: {
		ChannelCapabilities: api.ChannelCapabilities{
			CanReact: true, CanCorrect: true, HasTemplates: true, CanStartConversation: true, CanRunCampaigns: true,
		},
		ReactWindow: 30 * day, ReplyWindow: day, HumanReplyWindow: day,
		MeasureText: countUTF16Units, MaxTextLength: 4096, MaxCaptionLength: 1024, NeedsOpusVoice: true,
	},
	api.ChannelTypeWhatsappQR: {
		ChannelCapabilities: api.ChannelCapabilities{
			CanReact: true, CanEdit: true, CanDelete: true, CanCorrect: true, CanStartConversation: true,
		},
		EditWindow: 15 * time.Minute, DeleteWindow: 2 * day,
		MeasureText: countUTF16Units, MaxTextLength: 65536, MaxCaptionLength: 1024, NeedsOpusVoice: true,
	},
	api.ChannelTypeInstagram: {
		ChannelCapabilities: api.ChannelCapabilities{CanReact: true, CanCorrect: true, CanRunCampaigns: true},
		ReplyWindow:         day, HumanReplyWindow: 7 * day,
		MeasureText: countBytes, MaxTextLength: 1000,
	},
	api.ChannelTypeMessenger: {
		ChannelCapabilities: api.ChannelCapabilities{CanCorrect: true, CanRunCampaigns: true},
		ReplyWindow:         day, HumanReplyWindow: 7 * day,
		MeasureText: countUTF16Units, MaxTextLength: 2000,
	},
	api.ChannelTypeTelegram: {
		ChannelCapabilities: api.ChannelCapabilities{CanEdit: true, CanDelete: true, CanRunCampaigns: true},
		DeleteWindow:        2 * day, CanEditCaption: true,
		MeasureText: countUTF16Units, MaxTextLength: 4096, MaxCaptionLength: 1024, NeedsOpusVoice: true,
	},
	api.ChannelTypeEmail: {
		ChannelCapabilities: api.ChannelCapabilities{CanStartConversation: true, CanRunCampaigns: true},
		SendsWholeMessage:   true, HasThreads: true,
	},
}

// GetCapabilities returns the row of the capability table for channelType.
func GetCapabilities(channelType api.ChannelType) Capabilities {
	return capabilitiesByType[channelType]
}

// GetReplyWindowEnd returns the time after which author cannot send free text, or nil when the
// platform has no window. With no customer message, the window ended at the Unix epoch.
func (c Capabilities) GetReplyWindowEnd(lastInboundAt *time.Time, author api.MessageAuthor) *time.Time {
	switch {
	case c.ReplyWindow == 0:
		return nil
	case lastInboundAt == nil:
		return new(time.Unix(0, 0).UTC())
	case author == api.MessageAuthorUser:
		return new(lastInboundAt.Add(c.HumanReplyWindow))
	}
	return new(lastInboundAt.Add(c.ReplyWindow))
}

// IsReplyWindowOpen reports whether author can send free text at now.
func (c Capabilities) IsReplyWindowOpen(lastInboundAt *time.Time, author api.MessageAuthor, now time.Time) bool {
	end := c.GetReplyWindowEnd(lastInboundAt, author)
	return end == nil || now.Before(*end)
}

func countBytes(text string) int { return len(text) }

func countUTF16Units(text string) int {
	unitCount := 0
	for _, character := range text {
		unitCount += utf16.RuneLen(character)
	}
	return unitCount
}
