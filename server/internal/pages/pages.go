// Package pages renders the server's HTML pages.
package pages

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
)

// Page is the file name of a template.
type Page string

// The pages that the server has.
const (
	MagicLink     Page = "magic_link.html"
	Terms         Page = "terms.html"
	Privacy       Page = "privacy.html"
	DeleteAccount Page = "delete_account.html"
)

// Operator is whoever runs the server. Email may be empty.
type Operator struct {
	Name  string
	Email string
}

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

// Render executes page. MagicLink takes the token as data, and the other pages take an Operator.
func Render(page Page, data any) (*bytes.Buffer, error) {
	var html bytes.Buffer
	if err := templates.ExecuteTemplate(&html, string(page), data); err != nil {
		return nil, fmt.Errorf("render %s: %w", page, err)
	}
	return &html, nil
}
