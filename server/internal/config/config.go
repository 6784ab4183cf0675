// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 8
)

// Config holds every setting. docs/server.md describes them.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	Port           uint16   `env:"PORT"                     envDefault:"8080"`
	PublicURL      url.URL  `env:"PUBLIC_URL,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM"`
	AudioDirectory string   `env:"AUDIO_DIRECTORY,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	OperatorName   string   `env:"OPERATOR_NAME"`
	OperatorEmail  string   `env:"OPERATOR_EMAIL"`
	AppStore       AppStore `envPrefix:"APP_STORE_"`
	Play           Play     `envPrefix:"PLAY_"`
}

// AppStore holds the App Store credentials. The zero value switches the store off.
type AppStore struct {
	BundleID   string `env:"BUNDLE_ID"`
	AppAppleID int64  `env:"APP_APPLE_ID"`
	IssuerID   string `env:"ISSUER_ID"`
	KeyID      string `env:"KEY_ID"`
	PrivateKey string `env:"PRIVATE_KEY_FILE,file"`
}

// Play holds the Google Play credentials. The zero value switches the store off.
type Play struct {
	PackageName       string `env:"PACKAGE_NAME"`
	ServiceAccountKey string `env:"SERVICE_ACCOUNT_FILE,file"`
	PushAudience      string `env:"PUSH_AUDIENCE"`
	PushEmail         string `env:"PUSH_EMAIL"`
}

// Load parses and validates environment, a list of KEY=value strings as from os.Environ.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if config.MailFrom == "" {
		config.MailFrom = "no-reply@" + config.PublicURL.Hostname()
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, nil
}

func (c Config) validate() error {
	var problems []error
	if len(c.JWTSecret) < minSecretBytes || countDistinctBytes(c.JWTSecret) < minSecretDistinctBytes {
		problems = append(problems, fmt.Errorf(
			"JWT_SECRET must be at least %d random bytes, such as the output of `openssl rand -hex 32`", minSecretBytes))
	}
	if (c.PublicURL.Scheme != "https" && c.PublicURL.Scheme != "http") || c.PublicURL.Host == "" {
		problems = append(problems, errors.New("PUBLIC_URL must be an absolute http or https URL"))
	}
	if c.AppStore != (AppStore{}) && !c.AppStore.isComplete() {
		problems = append(problems, errors.New("set all or none of APP_STORE_BUNDLE_ID, APP_STORE_APP_APPLE_ID, "+
			"APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_PRIVATE_KEY_FILE"))
	}
	if c.Play != (Play{}) && !c.Play.isComplete() {
		problems = append(problems, errors.New("set all or none of PLAY_PACKAGE_NAME, PLAY_SERVICE_ACCOUNT_FILE, "+
			"PLAY_PUSH_AUDIENCE and PLAY_PUSH_EMAIL"))
	}
	return errors.Join(problems...)
}

func (a AppStore) isComplete() bool {
	return a.BundleID != "" && a.AppAppleID != 0 && a.IssuerID != "" && a.KeyID != "" && a.PrivateKey != ""
}

func (p Play) isComplete() bool {
	return p.PackageName != "" && p.ServiceAccountKey != "" && p.PushAudience != "" && p.PushEmail != ""
}

func countDistinctBytes(text string) int {
	seen := map[byte]bool{}
	for _, value := range []byte(text) {
		seen[value] = true
	}
	return len(seen)
}
