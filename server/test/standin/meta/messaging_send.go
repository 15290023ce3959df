package meta

import (
	"context"
	"io"
	"net/http"

	"karwan/api"
	"karwan/test/standin"
)

const humanAgentWindow = 7 * ReplyWindow

var messagingRefusalsByFault = map[standin.Fault]*Error{
	standin.FaultRateLimit:   {Code: 613, Subcode: 2534040, Message: "Calls to this api have exceeded the rate limit"},
	standin.FaultServerError: {Status: http.StatusInternalServerError, Code: 2, Message: "Service temporarily unavailable"},
	standin.FaultBlocked:     {Code: 551, Subcode: 1545041, Message: "This person isn't available right now"},
}

var attachmentTypes = map[string]struct {
	kind     api.AttachmentKind
	maxBytes int
}{
	"image": {api.AttachmentKindImage, 8 << 20},
	"video": {api.AttachmentKindVideo, 25 << 20},
	"audio": {api.AttachmentKindAudio, 25 << 20},
	"file":  {api.AttachmentKindDocument, 25 << 20},
}

type sendRequest struct {
	Recipient     struct{ ID string }
	MessagingType string `json:"messaging_type"`
	Tag           string
	ReplyTo       struct{ Mid string } `json:"reply_to"`
	Message       struct {
		Text, Metadata string
		Attachment     *struct {
			Type    string
			Payload struct{ URL string }
		}
	}
	SenderAction string `json:"sender_action"`
	Payload      struct {
		MessageID string `json:"message_id"`
		Reaction  string
	}
}

func (a *MessagingAccount) acceptSend(request *http.Request) (any, *Error) {
	var body sendRequest
	if refusal := DecodeBody(request, &body); refusal != nil {
		return nil, refusal
	}
	window := ReplyWindow
	if body.MessagingType == "MESSAGE_TAG" && body.Tag == "HUMAN_AGENT" {
		window = humanAgentWindow
	}
	switch customer, isKnown := a.FindCustomer(body.Recipient.ID); {
	case !isKnown:
		return nil, &Error{Code: 100, Subcode: 2018001, Message: "No matching user found"}
	case !a.IsWindowOpen(customer, window):
		return nil, &Error{Code: 10, Subcode: a.rules.WindowClosedSubcode, Message: "This message is sent outside of allowed window"}
	case body.SenderAction == "":
		return a.acceptMessage(request.Context(), customer, body)
	case a.RecordBusinessReaction(customer, body.Payload.MessageID, body.Payload.Reaction) != nil:
		return nil, NewParameterError("Invalid message_id")
	}
	return standin.Object{"recipient_id": body.Recipient.ID}, nil
}

func (a *MessagingAccount) acceptMessage(ctx context.Context, customer standin.Customer, body sendRequest) (any, *Error) {
	fault := a.TakeFault()
	if refusal, ok := messagingRefusalsByFault[fault]; ok {
		return nil, refusal
	}
	message, refusal := a.readMessage(ctx, body)
	if refusal != nil {
		return nil, refusal
	}
	message = a.StoreMessage(customer, messageIDPrefix, message)
	// A webhook that fails does not fail the send.
	_ = a.postMessage(ctx, customer, message, body.Message.Metadata)
	if a.rules.HasDeliveryReceipts {
		_ = a.PostEvent(ctx, customer, "delivery", standin.Object{"mids": []string{message.ID}, "watermark": message.SentAt.UnixMilli()})
	}
	if fault == standin.FaultNoResponse {
		panic(http.ErrAbortHandler)
	}
	return standin.Object{"recipient_id": customer.Number, "message_id": message.ID}, nil
}

func (a *MessagingAccount) readMessage(ctx context.Context, body sendRequest) (standin.Message, *Error) {
	message := standin.Message{IsFromBusiness: true, Text: body.Message.Text, ReplyToID: body.ReplyTo.Mid}
	attachment := body.Message.Attachment
	switch {
	case (message.Text == "") == (attachment == nil):
		return message, NewParameterError("A message needs exactly one of text and attachment")
	case !a.rules.IsTextAllowed(message.Text):
		return message, NewParameterError("Length of param message[text] is too long")
	case attachment == nil:
		return message, nil
	}
	file, err := fetchFile(ctx, attachment.Payload.URL)
	format, isKnownType := attachmentTypes[attachment.Type]
	switch {
	case err != nil:
		return message, &Error{Code: 100, Subcode: 2018008, Message: "Failed to fetch the file from the url"}
	case !isKnownType, attachment.Type == "file" && !a.rules.IsAllowedAsDocument(file.MIME):
		return message, &Error{Code: 100, Subcode: 2018047, Message: "Upload attachment failure"}
	case len(file.Content) > format.maxBytes:
		return message, &Error{Code: 100, Subcode: 2018109, Message: "Attachment size exceeds allowable limit"}
	}
	file.Kind = format.kind
	message.Files = []standin.File{file}
	return message, nil
}

func fetchFile(ctx context.Context, fileURL string) (standin.File, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, fileURL, nil)
	if err != nil {
		return standin.File{}, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return standin.File{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return standin.File{}, http.ErrMissingFile
	}
	content, err := io.ReadAll(response.Body)
	return standin.File{MIME: response.Header.Get("Content-Type"), Content: content}, err
}
