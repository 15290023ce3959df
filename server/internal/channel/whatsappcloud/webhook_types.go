package whatsappcloud

import "karwan/api"

type webhook struct {
	Entries []struct {
		Changes []struct {
			Value changeValue `json:"value"`
		} `json:"changes"`
	} `json:"entry"`
}

type changeValue struct {
	Metadata struct {
		PhoneNumberID string `json:"phone_number_id"`
	} `json:"metadata"`
	Senders  []sender  `json:"contacts"`
	Messages []message `json:"messages"`
	Echoes   []message `json:"message_echoes"`
	Statuses []status  `json:"statuses"`
}

type sender struct {
	Number  string `json:"wa_id"`
	UserID  string `json:"user_id"`
	Profile struct {
		Name     string `json:"name"`
		Username string `json:"username"`
	} `json:"profile"`
}

type message struct {
	content
	ID         string `json:"id"`
	From       string `json:"from"`
	FromUserID string `json:"from_user_id"`
	To         string `json:"to"`
	ToUserID   string `json:"to_user_id"`
	Timestamp  string `json:"timestamp"`
	Context    struct {
		ID string `json:"id"`
	} `json:"context"`
	Referral *struct {
		SourceID  string `json:"source_id"`
		SourceURL string `json:"source_url"`
		Headline  string `json:"headline"`
	} `json:"referral"`
	Reaction struct {
		MessageID string `json:"message_id"`
		Emoji     string `json:"emoji"`
	} `json:"reaction"`
	Edit   *revision `json:"edit"`
	Revoke *revision `json:"revoke"`
	System *struct {
		Body           string `json:"body"`
		Number         string `json:"wa_id"`
		UserID         string `json:"user_id"`
		PreviousUserID string `json:"previous_user_id"`
	} `json:"system"`
}

type revision struct {
	OriginalMessageID string  `json:"original_message_id"`
	Content           content `json:"message"`
}

type content struct {
	Type string `json:"type"`
	Text struct {
		Body string `json:"body"`
	} `json:"text"`
	Image       *media          `json:"image"`
	Video       *media          `json:"video"`
	Audio       *media          `json:"audio"`
	Document    *media          `json:"document"`
	Sticker     *media          `json:"sticker"`
	Location    *api.Location   `json:"location"`
	Contacts    []sharedContact `json:"contacts"`
	Button      label           `json:"button"`
	Order       label           `json:"order"`
	Interactive struct {
		ButtonReply label `json:"button_reply"`
		ListReply   label `json:"list_reply"`
	} `json:"interactive"`
}

type label struct {
	Text  string `json:"text"`
	Title string `json:"title"`
}

type media struct {
	ID      string `json:"id"`
	MIME    string `json:"mime_type"`
	Name    string `json:"filename"`
	Caption string `json:"caption"`
	IsVoice bool   `json:"voice"`
}

type sharedContact struct {
	Name struct {
		Formatted string `json:"formatted_name"`
	} `json:"name"`
	Phones []struct {
		Phone string `json:"phone"`
	} `json:"phones"`
}

type status struct {
	MessageID string `json:"id"`
	Status    string `json:"status"`
	Key       string `json:"biz_opaque_callback_data"`
	Errors    []struct {
		Code int `json:"code"`
	} `json:"errors"`
}
