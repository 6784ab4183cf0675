package httpapi

import (
	"context"

	"storypole/server/api"
	"storypole/server/internal/account"
	"storypole/server/internal/ratelimit"
)

// SignUp handles POST /auth/signup.
func (h *Handlers) SignUp(c context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	email, err := account.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	preferences, err := account.ParsePreferences(request.Body.Units, request.Body.FractionDenominator)
	if err != nil {
		return nil, err
	}
	if err := h.countAuthRequest(c); err != nil {
		return nil, err
	}
	login, err := h.Accounts.SignUp(getRequestContext(c), email, request.Body.Password, preferences)
	if err != nil {
		return nil, err
	}
	return api.SignUp201JSONResponse{SessionCreatedJSONResponse: formatLogin(login)}, nil
}

// LogIn handles POST /auth/login.
func (h *Handlers) LogIn(c context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	email, err := h.parseRateLimitedEmail(c, request.Body.Email, ratelimit.LoginPerEmail)
	if err != nil {
		return nil, err
	}
	login, err := h.Accounts.LogIn(getRequestContext(c), email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.LogIn200JSONResponse{SessionCreatedJSONResponse: formatLogin(login)}, nil
}

// LogOut handles POST /auth/logout.
func (h *Handlers) LogOut(c context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Accounts.LogOut(getRequestContext(c), GetSession(c))
}

// RequestMagicLink handles POST /auth/magic.
func (h *Handlers) RequestMagicLink(c context.Context, request api.RequestMagicLinkRequestObject) (api.RequestMagicLinkResponseObject, error) {
	email, err := h.parseRateLimitedEmail(c, request.Body.Email, ratelimit.MagicLinkPerEmail)
	if err != nil {
		return nil, err
	}
	return api.RequestMagicLink204Response{}, h.Accounts.SendMagicLink(getRequestContext(c), email)
}

// VerifyMagicLink handles POST /auth/magic/verify.
func (h *Handlers) VerifyMagicLink(c context.Context, request api.VerifyMagicLinkRequestObject) (api.VerifyMagicLinkResponseObject, error) {
	preferences, err := account.ParsePreferences(request.Body.Units, request.Body.FractionDenominator)
	if err != nil {
		return nil, err
	}
	if err := h.countAuthRequest(c); err != nil {
		return nil, err
	}
	currentSession, err := h.findOptionalSession(getGinContext(c))
	if err != nil {
		return nil, err
	}
	login, err := h.Accounts.VerifyMagicLink(getRequestContext(c), request.Body.Token, preferences, currentSession)
	if err != nil {
		return nil, err
	}
	return api.VerifyMagicLink200JSONResponse{SessionCreatedJSONResponse: formatLogin(login)}, nil
}

// parseRateLimitedEmail counts the request against both its client address and its email.
func (h *Handlers) parseRateLimitedEmail(c context.Context, text string, rule ratelimit.Rule) (account.Email, error) {
	email, err := account.ParseEmail(text)
	if err != nil {
		return "", err
	}
	if err := h.countAuthRequest(c); err != nil {
		return "", err
	}
	return email, h.Limiter.CountRequest(getRequestContext(c), rule, string(email))
}

func formatLogin(login account.Login) api.SessionCreatedJSONResponse {
	return api.SessionCreatedJSONResponse{Token: login.Token, User: api.User(formatUser(login.User))}
}
