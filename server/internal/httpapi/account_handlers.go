package httpapi

import (
	"context"

	"storypole/server/api"
	"storypole/server/internal/account"
	"storypole/server/internal/ratelimit"
	"storypole/server/internal/wire"
)

// GetAccount handles GET /account.
func (h *Handlers) GetAccount(c context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user, err := h.Accounts.GetUser(getRequestContext(c), GetSession(c).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse{CurrentUserJSONResponse: formatUser(user)}, nil
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(c context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteUser(getRequestContext(c), GetSession(c).UserID)
}

// UpdatePreferences handles PUT /account/preferences.
func (h *Handlers) UpdatePreferences(c context.Context, request api.UpdatePreferencesRequestObject) (api.UpdatePreferencesResponseObject, error) {
	preferences, err := account.ParsePreferences(&request.Body.Units, &request.Body.FractionDenominator)
	if err != nil {
		return nil, err
	}
	user, err := h.Accounts.UpdatePreferences(getRequestContext(c), GetSession(c).UserID, preferences)
	if err != nil {
		return nil, err
	}
	return api.UpdatePreferences200JSONResponse{CurrentUserJSONResponse: formatUser(user)}, nil
}

// SetPassword handles PUT /account/password.
func (h *Handlers) SetPassword(c context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	ctx, session := getRequestContext(c), GetSession(c)
	if err := h.Limiter.CountRequest(ctx, ratelimit.PasswordPerUser, session.UserID); err != nil {
		return nil, err
	}
	user, err := h.Accounts.SetPassword(ctx, session, request.Body.Password, request.Body.CurrentPassword)
	if err != nil {
		return nil, err
	}
	return api.SetPassword200JSONResponse{CurrentUserJSONResponse: formatUser(user)}, nil
}

func formatUser(user account.User) api.CurrentUserJSONResponse {
	return api.CurrentUserJSONResponse{
		ID:                  user.ID,
		Email:               string(user.Email),
		Units:               user.Preferences.Units,
		FractionDenominator: user.Preferences.FractionDenominator,
		HasPassword:         user.PasswordHash != nil,
		IsEmailVerified:     user.EmailVerifiedAt != nil,
		CreatedAt:           wire.FormatTimestamp(user.CreatedAt),
	}
}
