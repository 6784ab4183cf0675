package pages_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"storypole/server/internal/app"
	"storypole/server/internal/config"
	"storypole/server/internal/testkit"
)

func TestLegalPagesNameTheOperatorAsText(t *testing.T) {
	client := testkit.StartServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.OperatorName, settings.OperatorEmail = "Sample <Operator>", "support@storypole.test"
	}).NewClient(t)

	for _, path := range []string{"/terms", "/privacy", "/delete-account"} {
		html := string(client.Get(path).RequireStatus(http.StatusOK).Body)

		assert.Contains(t, html, "Sample &lt;Operator&gt;", path)
		assert.Contains(t, html, `href="mailto:support@storypole.test"`, path)
	}
}

func TestLegalPagesNameTheHostWithoutAnOperator(t *testing.T) {
	client := testkit.StartServer(t).NewClient(t)

	assert.Contains(t, string(client.Get("/terms").Body), "provided by the operator of api.storypole.test")
}

func TestMagicLinkPageEscapesItsToken(t *testing.T) {
	client := testkit.StartServer(t).NewClient(t)

	page := client.Get("/auth/magic?token=" + url.QueryEscape(`"><script>&a=`)).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(page.Body), "<script>")
	assert.NotContains(t, string(page.Body), "a=\"")
}
