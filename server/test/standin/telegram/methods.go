package telegram

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"karwan/api"
	"karwan/test/standin"
)

const (
	maxDownloadBytes = 20 << 20
	deleteWindow     = 48 * time.Hour
)

var maxLengthByField = map[string]int{"text": 4096, "caption": 1024}

var uploadMethods = map[string]struct {
	field    string
	kind     api.AttachmentKind
	maxBytes int
}{
	"sendPhoto":    {"photo", api.AttachmentKindImage, 10 << 20},
	"sendVideo":    {"video", api.AttachmentKindVideo, 50 << 20},
	"sendAudio":    {"audio", api.AttachmentKindAudio, 50 << 20},
	"sendVoice":    {"voice", api.AttachmentKindVoice, 50 << 20},
	"sendDocument": {"document", api.AttachmentKindDocument, 50 << 20},
}

var refusalsByFault = map[standin.Fault]*apiError{
	standin.FaultRateLimit: {
		Code: http.StatusTooManyRequests, Description: "Too Many Requests: retry after 1", Parameters: standin.Object{"retry_after": 1},
	},
	standin.FaultServerError: {Code: http.StatusInternalServerError, Description: "Internal Server Error"},
	standin.FaultBlocked:     {Code: http.StatusForbidden, Description: "Forbidden: bot was blocked by the user"},
}

func (a *Account) callMethod(request *http.Request) (any, *apiError) {
	switch request.PathValue("method") {
	case "getMe":
		return a.encodeBot(), nil
	case "deleteWebhook":
		return true, nil
	case "getUpdates":
		return a.getUpdates(request)
	case "getFile":
		return a.getFile(request.FormValue("file_id"))
	case "sendMessage", "sendPhoto", "sendVideo", "sendAudio", "sendVoice", "sendDocument":
		return a.acceptMessage(request)
	case "editMessageText":
		return a.acceptEdit(request, "text")
	case "editMessageCaption":
		return a.acceptEdit(request, "caption")
	case "deleteMessage":
		return a.acceptDeletion(request)
	}
	return nil, &apiError{Code: http.StatusNotFound, Description: "Not Found"}
}

func (a *Account) getUpdates(request *http.Request) (any, *apiError) {
	a.openPollCount.Add(1)
	defer a.openPollCount.Add(-1)
	offset, _ := strconv.ParseInt(request.FormValue("offset"), 10, 64)
	timeoutSeconds, _ := strconv.Atoi(request.FormValue("timeout"))
	updates, err := a.queue.poll(request.Context(), offset, time.Duration(timeoutSeconds)*time.Second)
	if err != nil {
		return nil, &apiError{Code: http.StatusConflict, Description: "Conflict: " + err.Error()}
	}
	return updates, nil
}

func (a *Account) getFile(fileID string) (any, *apiError) {
	content, ok := a.filesByID.Load(fileID)
	switch {
	case !ok:
		return nil, newBadRequest("invalid file_id")
	case len(content.([]byte)) > maxDownloadBytes:
		return nil, newBadRequest("file is too big")
	}
	return standin.Object{"file_id": fileID, "file_path": "files/" + fileID}, nil
}

func (a *Account) acceptMessage(request *http.Request) (any, *apiError) {
	fault := a.TakeFault()
	if refusal, ok := refusalsByFault[fault]; ok {
		return nil, refusal
	}
	customer, ok := a.FindCustomer(request.FormValue("chat_id"))
	if !ok {
		return nil, newBadRequest("chat not found")
	}
	message, refusal := readMessage(request)
	if refusal != nil {
		return nil, refusal
	}
	message = a.storeMessage(customer, message)
	if fault == standin.FaultNoResponse {
		panic(http.ErrAbortHandler)
	}
	return a.encodeMessage(customer, message), nil
}

func readMessage(request *http.Request) (message standin.Message, refusal *apiError) {
	var reply struct {
		MessageID json.Number `json:"message_id"`
	}
	_ = json.Unmarshal([]byte(request.FormValue("reply_parameters")), &reply) // The parameter is optional.
	message = standin.Message{IsFromBusiness: true, ReplyToID: reply.MessageID.String()}
	textField := "text"
	if method, hasFile := uploadMethods[request.PathValue("method")]; hasFile {
		file, err := standin.ReadUpload(request, method.field)
		if err != nil || len(file.Content) == 0 || len(file.Content) > method.maxBytes {
			return message, newBadRequest("the " + method.field + " is missing, empty or too big")
		}
		file.Kind = method.kind
		message.Files, textField = []standin.File{file}, "caption"
	}
	message.Text, refusal = readText(request, textField)
	return message, refusal
}

func readText(request *http.Request, field string) (string, *apiError) {
	text := strings.TrimSpace(request.FormValue(field))
	switch {
	case text == "" && field == "text":
		return "", newBadRequest("message text is empty")
	case utf8.RuneCountInString(text) > maxLengthByField[field]:
		return "", newBadRequest("message is too long")
	case request.FormValue("parse_mode") != "" && strings.ContainsAny(text, "<*_"):
		return "", newBadRequest("can't parse entities")
	}
	return text, nil
}

func (a *Account) acceptEdit(request *http.Request, field string) (any, *apiError) {
	text, refusal := readText(request, field)
	if refusal != nil {
		return nil, refusal
	}
	return a.changeMessage(request, "edit", func(message *standin.Message) *apiError {
		switch {
		case !message.IsFromBusiness:
			return newBadRequest("message can't be edited")
		case (len(message.Files) > 0) != (field == "caption"):
			return newBadRequest("there is no " + field + " in the message to edit")
		case message.Text == text:
			return newBadRequest("message is not modified")
		}
		message.Text, message.IsEdited = text, true
		return nil
	})
}

func (a *Account) acceptDeletion(request *http.Request) (any, *apiError) {
	return a.changeMessage(request, "delete", func(message *standin.Message) *apiError {
		if a.clock.Now().Sub(message.SentAt) >= deleteWindow {
			return newBadRequest("message can't be deleted for everyone")
		}
		message.Text, message.Files, message.IsDeleted = "", nil, true
		return nil
	})
}

func (a *Account) changeMessage(request *http.Request, action string, change func(*standin.Message) *apiError) (any, *apiError) {
	refusal := newBadRequest("message to " + action + " not found")
	customer := standin.Customer{Number: request.FormValue("chat_id")}
	_, err := a.UpdateMessage(customer, request.FormValue("message_id"), func(message *standin.Message) {
		if !message.IsDeleted {
			refusal = change(message)
		}
	})
	return err == nil, refusal
}
