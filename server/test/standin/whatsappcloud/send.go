package whatsappcloud

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/http"
	"regexp"
	"strings"
	"unicode/utf8"

	"karwan/test/standin"
	"karwan/test/standin/meta"
)

const (
	maxTextLength    = 4096
	maxCaptionLength = 1024
)

var numberPattern = regexp.MustCompile(`^\d{7,15}$`)

var refusalsByFault = map[standin.Fault]*meta.Error{
	standin.FaultRateLimit:   {Code: 130429, Message: "Rate limit hit"},
	standin.FaultServerError: {Status: http.StatusInternalServerError, Code: 131016, Message: "Service unavailable"},
	standin.FaultBlocked:     {Code: 131026, Message: "Message undeliverable"},
}

type sendRequest struct {
	Product             string `json:"messaging_product"`
	To, Recipient, Type string
	CallbackData        string `json:"biz_opaque_callback_data"`
	Context, Reaction   struct {
		MessageID string `json:"message_id"`
		Emoji     string
	}
	Text                          struct{ Body string }
	Template                      templateRequest
	Image, Video, Audio, Document mediaRequest
}

func (a *Account) acceptSend(request *http.Request) (any, *meta.Error) {
	var body sendRequest
	if refusal := meta.DecodeBody(request, &body); refusal != nil {
		return nil, refusal
	}
	switch customer := (standin.Customer{Number: cmp.Or(body.To, strings.TrimPrefix(body.Recipient, userIDPrefix))}); {
	case body.Product != "whatsapp" || !numberPattern.MatchString(customer.Number):
		return nil, meta.NewParameterError("messaging_product, to or recipient is invalid")
	case body.Type != "template" && !a.IsWindowOpen(customer, meta.ReplyWindow):
		return nil, &meta.Error{Code: 131047, Message: "Re-engagement message"}
	case body.Type != "reaction":
		return a.acceptMessage(request.Context(), customer, body)
	case a.RecordBusinessReaction(customer, body.Reaction.MessageID, body.Reaction.Emoji) != nil:
		return nil, &meta.Error{Code: 131009, Message: "Parameter value is not valid"}
	}
	return encodeSendResponse(messageIDPrefix + rand.Text()), nil
}

func (a *Account) acceptMessage(ctx context.Context, customer standin.Customer, body sendRequest) (any, *meta.Error) {
	message, refusal := a.readMessage(body)
	fault := a.TakeFault()
	if refusal = cmp.Or(refusalsByFault[fault], refusal); refusal != nil {
		return nil, refusal
	}
	message = a.StoreMessage(customer, messageIDPrefix, message)
	// A webhook that fails does not fail the send.
	_ = a.PostChange(ctx, "messages", standin.Object{"statuses": []standin.Object{
		a.encodeStatus(customer, message.ID, "sent", body.CallbackData), a.encodeStatus(customer, message.ID, "delivered", body.CallbackData),
	}})
	if fault == standin.FaultNoResponse {
		panic(http.ErrAbortHandler)
	}
	return encodeSendResponse(message.ID), nil
}

func (a *Account) readMessage(body sendRequest) (message standin.Message, refusal *meta.Error) {
	message = standin.Message{IsFromBusiness: true, ReplyToID: body.Context.MessageID}
	switch body.Type {
	case "text":
		if message.Text = body.Text.Body; message.Text == "" || utf8.RuneCountInString(message.Text) > maxTextLength {
			refusal = meta.NewParameterError("Param text['body'] must have 1 to 4096 characters")
		}
	case "template":
		message.Text, refusal = renderTemplate(body.Template)
	default:
		media := cmp.Or(body.Image, body.Video, body.Audio, body.Document)
		var file standin.File
		file, refusal = a.readMedia(body.Type, media)
		message.Text, message.Files = media.Caption, []standin.File{file}
	}
	return message, refusal
}

func encodeSendResponse(messageID string) standin.Object {
	return standin.Object{"messaging_product": "whatsapp", "messages": []standin.Object{{"id": messageID}}}
}
