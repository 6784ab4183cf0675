package httpapi

import (
	"context"
	"net/http"

	"storypole/server/api"
)

// PushMutations handles POST /sync/push.
func (h *Handlers) PushMutations(c context.Context, request api.PushMutationsRequestObject) (api.PushMutationsResponseObject, error) {
	response, err := h.Sync.Push(getRequestContext(c), GetSession(c).UserID, *request.Body)
	return api.PushMutations200JSONResponse(response), err
}

// PullRows handles GET /sync/pull.
func (h *Handlers) PullRows(c context.Context, request api.PullRowsRequestObject) (api.PullRowsResponseObject, error) {
	page, err := h.Sync.Pull(getRequestContext(c), GetSession(c).UserID, request.Params)
	return api.PullRows200JSONResponse(page), err
}

// StreamSyncEvents handles GET /sync/events.
func (h *Handlers) StreamSyncEvents(c context.Context, _ api.StreamSyncEventsRequestObject) (api.StreamSyncEventsResponseObject, error) {
	ginContext := getGinContext(c)
	// The upgrade writes the real response; this status is for the request log.
	ginContext.Status(http.StatusSwitchingProtocols)
	return nil, h.Events.Accept(ginContext.Writer, ginContext.Request)
}
