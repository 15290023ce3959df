package platformhttp

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"mime/multipart"
	"net/textproto"

	"karwan/internal/channel"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Form is a multipart body with one file. A field that is not a string is sent as JSON.
type Form struct {
	Fields    Object
	FileField string
	File      channel.OutboundFile
}

// DecodeJSON is json.Unmarshal, except that a value of an unexpected type is left at zero. One field
// that a platform changes must not cost the other messages of a batch.
func DecodeJSON(content []byte, result any) error {
	err := json.Unmarshal(content, result)
	if _, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		return nil
	}
	return err
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch body := body.(type) {
	case nil:
		return nil, "", nil
	case Form:
		var buffer bytes.Buffer
		writer := multipart.NewWriter(&buffer)
		err = errors.Join(body.writeFields(writer), body.writeFile(writer), writer.Close())
		return buffer.Bytes(), writer.FormDataContentType(), err
	default:
		content, err = json.Marshal(body)
		return content, "application/json", err
	}
}

func (f Form) writeFields(writer *multipart.Writer) error {
	for name, value := range f.Fields {
		text, isText := value.(string)
		if !isText {
			encoded, err := json.Marshal(value)
			if err != nil {
				return err
			}
			text = string(encoded)
		}
		if err := writer.WriteField(name, text); err != nil {
			return err
		}
	}
	return nil
}

func (f Form) writeFile(writer *multipart.Writer) error {
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition(f.FileField, cmp.Or(f.File.Name, "file"))},
		"Content-Type":        {f.File.MIME},
	})
	if err != nil {
		return err
	}
	_, err = part.Write(f.File.Content)
	return err
}
