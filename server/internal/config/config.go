// Package config reads the server's settings from the environment. docs/configuration.md describes them.
package config

import (
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database is the only setting that `karwan migrate` and `karwan create-organization` need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `karwan serve`.
type Config struct {
	Database
	DatabasePoolSize       int            `env:"DATABASE_POOL_SIZE"       envDefault:"25"`
	RedisURL               string         `env:"REDIS_URL"                envDefault:"redis://127.0.0.1:6379/0"`
	HTTPAddr               string         `env:"HTTP_ADDR"                envDefault:":8080"`
	MetricsAddr            string         `env:"METRICS_ADDR"`
	PublicURL              string         `env:"PUBLIC_URL,notEmpty"`
	SecretKey              string         `env:"SECRET_KEY,notEmpty"`
	SMTPURL                string         `env:"SMTP_URL,notEmpty"`
	MailFrom               string         `env:"MAIL_FROM,notEmpty"`
	StorageDir             string         `env:"STORAGE_DIR,notEmpty"`
	TelegramAPIURL         string         `env:"TELEGRAM_API_URL"         envDefault:"https://api.telegram.org"`
	MetaGraphURL           string         `env:"META_GRAPH_URL"           envDefault:"https://graph.facebook.com/v23.0"`
	InstagramGraphURL      string         `env:"INSTAGRAM_GRAPH_URL"      envDefault:"https://graph.instagram.com/v23.0"`
	AllowedPrivateNetworks []netip.Prefix `env:"ALLOWED_PRIVATE_NETWORKS"`
	TrustedProxies         []string       `env:"TRUSTED_PROXIES"`
	UserRequestsPerMinute  int            `env:"USER_REQUESTS_PER_MINUTE" envDefault:"12000"`
	LLMURL                 string         `env:"LLM_URL"`
	LLMModel               string         `env:"LLM_MODEL"`
}

// Load parses and validates environment, a map of variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	for name, value := range map[string]*string{
		"PUBLIC_URL":          &config.PublicURL,
		"TELEGRAM_API_URL":    &config.TelegramAPIURL,
		"META_GRAPH_URL":      &config.MetaGraphURL,
		"INSTAGRAM_GRAPH_URL": &config.InstagramGraphURL,
	} {
		parsed, err := url.Parse(*value)
		if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
			return Config{}, fmt.Errorf("%s must be an http or https URL, got %q", name, *value)
		}
		*value = strings.TrimRight(*value, "/")
	}
	return config, nil
}
