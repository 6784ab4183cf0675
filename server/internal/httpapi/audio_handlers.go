package httpapi

import (
	"context"
	"mime/multipart"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/audio"
)

// ListAudio handles GET /audio.
func (h *Handlers) ListAudio(c context.Context, _ api.ListAudioRequestObject) (api.ListAudioResponseObject, error) {
	clipIDs, err := h.Audio.ListClipIDs(getRequestContext(c), GetSession(c).UserID)
	return api.ListAudio200JSONResponse{Ids: clipIDs}, err
}

// UploadAudio handles PUT /audio/{id}.
func (h *Handlers) UploadAudio(c context.Context, request api.UploadAudioRequestObject) (api.UploadAudioResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadAudio204Response{}, h.Audio.SaveClip(getRequestContext(c), GetSession(c).UserID, request.ID, file)
}

// DownloadAudio handles GET /audio/{id}. The generated response closes the content.
func (h *Handlers) DownloadAudio(c context.Context, request api.DownloadAudioRequestObject) (api.DownloadAudioResponseObject, error) {
	clip, content, err := h.Audio.OpenClip(getRequestContext(c), GetSession(c).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	if clip.ContentType == audio.ContentTypeWebM {
		return api.DownloadAudio200AudioWebmResponse{Body: content, ContentLength: clip.ByteCount}, nil
	}
	return api.DownloadAudio200AudioMp4Response{Body: content, ContentLength: clip.ByteCount}, nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "the multipart body has no part named file")
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}
