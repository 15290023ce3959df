package telegram

import (
	"strconv"
	"strings"
)

type update struct {
	ID            int64           `json:"update_id"`
	Message       *message        `json:"message"`
	EditedMessage *message        `json:"edited_message"`
	Reaction      *reactionUpdate `json:"message_reaction"`
	CallbackQuery *callbackQuery  `json:"callback_query"`
}

type user struct {
	ID        int64  `json:"id"`
	FirstName string `json:"first_name"`
	LastName  string `json:"last_name"`
	Username  string `json:"username"`
}

// chat has the fields of its user when it is private.
type chat struct {
	user
	Type string `json:"type"`
}

// messageKey identifies a message.
type messageKey struct {
	ID   int64 `json:"message_id"`
	Chat chat  `json:"chat"`
}

type message struct {
	messageKey
	From      user        `json:"from"`
	Date      int64       `json:"date"`
	EditDate  int64       `json:"edit_date"`
	ReplyTo   *messageKey `json:"reply_to_message"`
	Story     *struct{}   `json:"reply_to_story"`
	Text      string      `json:"text"`
	Caption   string      `json:"caption"`
	Photo     []file      `json:"photo"`
	Animation *file       `json:"animation"`
	Video     *file       `json:"video"`
	VideoNote *file       `json:"video_note"`
	Voice     *file       `json:"voice"`
	Audio     *file       `json:"audio"`
	Document  *file       `json:"document"`
	Sticker   *sticker    `json:"sticker"`
	Contact   *struct {
		user
		PhoneNumber string `json:"phone_number"`
	} `json:"contact"`
	Location *struct {
		Latitude  float64 `json:"latitude"`
		Longitude float64 `json:"longitude"`
	} `json:"location"`
	Venue struct {
		Title   string `json:"title"`
		Address string `json:"address"`
	} `json:"venue"`
}

type file struct {
	ID              string `json:"file_id"`
	Name            string `json:"file_name"`
	MIME            string `json:"mime_type"`
	SizeBytes       int64  `json:"file_size"`
	DurationSeconds int    `json:"duration"`
}

type sticker struct {
	file
	IsAnimated bool  `json:"is_animated"`
	IsVideo    bool  `json:"is_video"`
	Thumbnail  *file `json:"thumbnail"`
}

type reactionUpdate struct {
	messageKey
	NewReactions []struct {
		Emoji string `json:"emoji"`
	} `json:"new_reaction"`
}

type callbackQuery struct {
	ID      string     `json:"id"`
	From    user       `json:"from"`
	Message messageKey `json:"message"`
	Data    string     `json:"data"`
}

func (u user) getName() string {
	return strings.TrimSpace(u.FirstName + " " + u.LastName)
}

func (u user) getHandle() string {
	if u.Username == "" {
		return ""
	}
	return "@" + u.Username
}

func (k messageKey) isPrivate() bool {
	return k.Chat.Type == "private"
}

func (k messageKey) getChatID() string {
	return strconv.FormatInt(k.Chat.ID, 10)
}

func (k messageKey) getExternalID() string {
	return buildExternalID(k.getChatID(), k.ID)
}
