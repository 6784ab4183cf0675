package account

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

const (
	maxEmailBytes         = 254
	minPasswordCharacters = 8
	// bcrypt reads no further.
	maxPasswordBytes = 72
)

// Email is a trimmed, lower-cased, valid address.
type Email string

// ParseEmail normalises and validates text.
func ParseEmail(text string) (Email, error) {
	normalised := strings.ToLower(strings.TrimSpace(text))
	if len(normalised) > maxEmailBytes {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "email is longer than %d bytes", maxEmailBytes)
	}
	address, err := mail.ParseAddress(normalised)
	if err != nil || address.Address != normalised {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "email must be an address such as name@example.com")
	}
	return Email(normalised), nil
}

// Preferences are a user's display settings.
type Preferences struct {
	Units               api.Units
	FractionDenominator api.FractionDenominator
}

// ParsePreferences validates the given values, and uses metric and 16 for nil ones.
func ParsePreferences(units *api.Units, fractionDenominator *api.FractionDenominator) (Preferences, error) {
	preferences := Preferences{Units: api.UnitsMetric, FractionDenominator: api.FractionDenominatorN16}
	if units != nil {
		preferences.Units = *units
	}
	if fractionDenominator != nil {
		preferences.FractionDenominator = *fractionDenominator
	}
	if !preferences.Units.Valid() {
		return Preferences{}, apperror.New(api.ErrorCodeInvalidRequest, "units must be metric or imperial")
	}
	if !preferences.FractionDenominator.Valid() {
		return Preferences{}, apperror.New(api.ErrorCodeInvalidRequest, "fractionDenominator must be 2, 4, 8 or 16")
	}
	return preferences, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordCharacters || len(password) > maxPasswordBytes {
		return apperror.New(api.ErrorCodeInvalidPassword,
			"password must be at least %d characters and at most %d bytes", minPasswordCharacters, maxPasswordBytes)
	}
	return nil
}
