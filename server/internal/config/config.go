// Package config reads the settings from the environment. docs/server.md describes each one.
package config

import (
	"fmt"
	"net/netip"
	"net/url"
	"time"

	"canthus/internal/model"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Storage holds the settings that every command needs.
type Storage struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	MediaDirectory         string `env:"MEDIA_DIRECTORY,notEmpty"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// RateLimits holds the number of requests of each kind that one subject may make in an hour.
type RateLimits struct {
	CodesPerEmail   int `env:"RATE_LIMIT_CODES_PER_EMAIL" envDefault:"5"`
	CodesPerAddress int `env:"RATE_LIMIT_CODES_PER_ADDRESS" envDefault:"60"`
	SignIns         int `env:"RATE_LIMIT_SIGN_INS" envDefault:"120"`
	SyncWrites      int `env:"RATE_LIMIT_SYNC_WRITES" envDefault:"3000"`
	Submissions     int `env:"RATE_LIMIT_SUBMISSIONS" envDefault:"20"`
	ShareLinks      int `env:"RATE_LIMIT_SHARE_LINKS" envDefault:"100"`
	Posts           int `env:"RATE_LIMIT_POSTS" envDefault:"30"`
	Reports         int `env:"RATE_LIMIT_REPORTS" envDefault:"10"`
	Uploads         int `env:"RATE_LIMIT_UPLOADS" envDefault:"30"`
}

// Feeds holds the settings of the feed fetcher.
type Feeds struct {
	Interval time.Duration `env:"FEED_INTERVAL" envDefault:"30m"`
	// AllowedNetworks replaces the default, which is every public address.
	AllowedNetworks []netip.Prefix `env:"FEED_ALLOWED_NETWORKS"`
}

// Server holds the settings of the serve command.
type Server struct {
	SMTP           SMTP
	RateLimits     RateLimits
	Feeds          Feeds
	ListenAddress  string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL      url.URL       `env:"PUBLIC_URL,notEmpty"`
	TokenSecret    string        `env:"TOKEN_SECRET,notEmpty"`
	TokenLifetime  time.Duration `env:"TOKEN_LIFETIME" envDefault:"2160h"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES"`
}

// LoadStorage reads the settings that every command needs.
func LoadStorage() (Storage, error) {
	return env.ParseAs[Storage]()
}

// LoadServer reads and validates the settings of the serve command.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.TokenSecret) < minTokenSecretLength {
		return Server{}, fmt.Errorf("TOKEN_SECRET must have at least %d bytes; generate one with `openssl rand -hex 32`",
			minTokenSecretLength)
	}
	if settings.TokenLifetime <= 0 {
		return Server{}, fmt.Errorf("TOKEN_LIFETIME %s must be positive", settings.TokenLifetime)
	}
	if publicURL := settings.PublicURL.String(); !model.IsWebURL(publicURL) {
		return Server{}, fmt.Errorf("PUBLIC_URL %q must be an http or https URL with a host", publicURL)
	}
	return settings, nil
}
