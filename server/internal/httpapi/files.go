package httpapi

import (
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/media"
)

var errTruncatedUpload = apperror.NewForField("file", api.ErrorCodeInvalidRequest, "the multipart field file is truncated")

func (h *Handlers) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	file, err := h.Media.CreateFile(ctx, media.NewFile{
		OrganizationID: getActor(ctx).OrganizationID, Name: decodeFileName(part), Content: part, MaxBytes: media.MaxUploadBytes,
	})
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, errTruncatedUpload
	}
	if err == nil && api.ToValue(request.Params.Voice) {
		file, err = h.Media.CreateVoiceFile(ctx, file)
	}
	return api.UploadFile201JSONResponse(h.Media.PresentAttachment(file.ToAttachment())), err
}

func (h *Handlers) serveFile(c *gin.Context) {
	file, content, err := h.Media.OpenSignedFile(c.Request.Context(), c.Param("id"), c.Query("expires"), c.Query("signature"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer content.Close()

	// A document can be HTML or SVG from a stranger, so a browser must download it and run nothing.
	disposition := "inline"
	if file.Kind == api.AttachmentKindDocument {
		disposition = "attachment"
	}
	c.Header("Content-Disposition", mime.FormatMediaType(disposition, map[string]string{"filename": file.Name}))
	c.Header("Content-Type", file.MIME)
	c.Header("Content-Security-Policy", "sandbox")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "private, max-age=86400")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, content)
}

// readUpload returns the name and content of the multipart field "file", which may hold maxBytes.
func readUpload(body *multipart.Reader, maxBytes int64) (name string, content []byte, err error) {
	part, err := findFilePart(body)
	if err != nil {
		return "", nil, err
	}
	content, err = io.ReadAll(http.MaxBytesReader(nil, part, maxBytes))
	if err != nil {
		return "", nil, errors.Join(err, errTruncatedUpload)
	}
	return decodeFileName(part), content, nil
}

func findFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, errors.Join(err, apperror.NewForField("file", api.ErrorCodeMissingValue, "the multipart field file is required"))
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// decodeFileName undoes the percent-encoding that React Native's FormData applies to a file name.
func decodeFileName(part *multipart.Part) string {
	if name, err := url.PathUnescape(part.FileName()); err == nil {
		return name
	}
	return part.FileName()
}
