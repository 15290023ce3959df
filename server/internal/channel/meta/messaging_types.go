package meta

type messagingWebhook struct {
	Entries []struct {
		ID        string           `json:"id"`
		Messaging []messagingEvent `json:"messaging"`
		// Standby holds the events of threads that another app owns.
		Standby []messagingEvent `json:"standby"`
	} `json:"entry"`
}

type participant struct {
	ID string `json:"id"`
}

type messagingEvent struct {
	Sender      participant       `json:"sender"`
	Recipient   participant       `json:"recipient"`
	TimestampMs int64             `json:"timestamp"`
	Message     *messagingMessage `json:"message"`
	Referral    *referral         `json:"referral"`
	Delivery    *receipt          `json:"delivery"`
	Read        *receipt          `json:"read"`
	Postback    *struct {
		MessageID string    `json:"mid"`
		Title     string    `json:"title"`
		Referral  *referral `json:"referral"`
	} `json:"postback"`
	Reaction *struct {
		MessageID string `json:"mid"`
		Action    string `json:"action"`
		Emoji     string `json:"emoji"`
	} `json:"reaction"`
	Edit *struct {
		MessageID string `json:"mid"`
		Text      string `json:"text"`
	} `json:"message_edit"`
}

type messagingMessage struct {
	ID          string       `json:"mid"`
	Text        string       `json:"text"`
	IsEcho      bool         `json:"is_echo"`
	IsDeleted   bool         `json:"is_deleted"`
	Metadata    string       `json:"metadata"`
	Attachments []attachment `json:"attachments"`
	QuickReply  *struct{}    `json:"quick_reply"`
	Referral    *referral    `json:"referral"`
	ReplyTo     struct {
		MessageID string `json:"mid"`
		Story     *link  `json:"story"`
	} `json:"reply_to"`
}

type link struct {
	Title string `json:"title"`
	URL   string `json:"url"`
}

type attachment struct {
	Type    string `json:"type"`
	Payload struct {
		link
		StickerID   int64 `json:"sticker_id"`
		Coordinates *struct {
			Latitude  float64 `json:"lat"`
			Longitude float64 `json:"long"`
		} `json:"coordinates"`
	} `json:"payload"`
}

type referral struct {
	AdID      string `json:"ad_id"`
	AdContext struct {
		Title string `json:"ad_title"`
	} `json:"ads_context_data"`
}

type receipt struct {
	MessageID   string   `json:"mid"`
	MessageIDs  []string `json:"mids"`
	WatermarkMs int64    `json:"watermark"`
}
