package config_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/config"
)

func loadWith(overrides ...string) (config.Config, error) {
	return config.Load(append([]string{
		"DATABASE_URL=postgres://127.0.0.1/storypole",
		"REDIS_URL=redis://127.0.0.1",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"PUBLIC_URL=https://api.storypole.test",
		"SMTP_URL=smtp://127.0.0.1",
		"AUDIO_DIRECTORY=audio",
	}, overrides...))
}

func TestLoadFillsDefaults(t *testing.T) {
	settings, err := loadWith()

	require.NoError(t, err)
	assert.EqualValues(t, 8080, settings.Port)
	assert.Equal(t, "no-reply@api.storypole.test", settings.MailFrom)
	assert.Zero(t, settings.AppStore)
	assert.Zero(t, settings.Play)
}

func TestLoadNamesTheVariableAtFault(t *testing.T) {
	for _, override := range []string{
		"DATABASE_URL=",
		"JWT_SECRET=too-short",
		"JWT_SECRET=" + strings.Repeat("ab", 32),
		"PUBLIC_URL=api.storypole.test",
		"APP_STORE_KEY_ID=only-one-of-five",
		"PLAY_PACKAGE_NAME=only.one.of.four",
	} {
		name, _, _ := strings.Cut(override, "=")

		_, err := loadWith(override)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadReadsAKeyFile(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "key.json")
	require.NoError(t, os.WriteFile(keyPath, []byte("key content"), 0o600))

	settings, err := loadWith("PLAY_SERVICE_ACCOUNT_FILE="+keyPath,
		"PLAY_PACKAGE_NAME=com.storypole.app", "PLAY_PUSH_AUDIENCE=storypole", "PLAY_PUSH_EMAIL=push@storypole.test")

	require.NoError(t, err)
	assert.Equal(t, "key content", settings.Play.ServiceAccountKey)
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	settings, err := loadWith("TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, settings.TrustedProxies)
}
