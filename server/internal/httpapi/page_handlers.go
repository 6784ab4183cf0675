package httpapi

import (
	"context"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/pages"
)

// GetHealth handles GET /healthz. Redis is not checked, because no request depends on it.
func (h *Handlers) GetHealth(c context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Pool.PingContext(getRequestContext(c)); err != nil {
		return nil, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "the database is unavailable")
	}
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

// GetMagicLinkPage handles GET /auth/magic.
func (h *Handlers) GetMagicLinkPage(_ context.Context, request api.GetMagicLinkPageRequestObject) (api.GetMagicLinkPageResponseObject, error) {
	page, err := renderPage(pages.MagicLink, request.Params.Token)
	return api.GetMagicLinkPage200TextHTMLResponse{PageTextHTMLResponse: page}, err
}

// GetTermsPage handles GET /terms.
func (h *Handlers) GetTermsPage(context.Context, api.GetTermsPageRequestObject) (api.GetTermsPageResponseObject, error) {
	page, err := renderPage(pages.Terms, h.Operator)
	return api.GetTermsPage200TextHTMLResponse{PageTextHTMLResponse: page}, err
}

// GetPrivacyPage handles GET /privacy.
func (h *Handlers) GetPrivacyPage(context.Context, api.GetPrivacyPageRequestObject) (api.GetPrivacyPageResponseObject, error) {
	page, err := renderPage(pages.Privacy, h.Operator)
	return api.GetPrivacyPage200TextHTMLResponse{PageTextHTMLResponse: page}, err
}

// GetDeleteAccountPage handles GET /delete-account.
func (h *Handlers) GetDeleteAccountPage(context.Context, api.GetDeleteAccountPageRequestObject) (api.GetDeleteAccountPageResponseObject, error) {
	page, err := renderPage(pages.DeleteAccount, h.Operator)
	return api.GetDeleteAccountPage200TextHTMLResponse{PageTextHTMLResponse: page}, err
}

func renderPage(page pages.Page, data any) (api.PageTextHTMLResponse, error) {
	html, err := pages.Render(page, data)
	if err != nil {
		return api.PageTextHTMLResponse{}, err
	}
	return api.PageTextHTMLResponse{Body: html, ContentLength: int64(html.Len())}, nil
}
