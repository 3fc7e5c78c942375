// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// Config holds every setting of the server.
type Config struct {
	HTTP         HTTP
	Database     Database
	SMTP         SMTP
	RedisURL     string `env:"REDIS_URL,notEmpty"`
	FileStoreURL string `env:"FILE_STORE_URL,notEmpty"`
	JWTSecret    string `env:"JWT_SECRET,notEmpty"`
}

// HTTP holds the settings of the API listener.
type HTTP struct {
	Address                string         `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	LoginRequestLimitPerIP int            `env:"LOGIN_REQUEST_LIMIT_PER_IP" envDefault:"60"`
	SocketPingInterval     time.Duration  `env:"SOCKET_PING_INTERVAL" envDefault:"30s"`
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// SMTP holds the settings for outgoing mail.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"MAIL_FROM,notEmpty"`
}

// Parse reads and validates the settings in environment.
func Parse(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]netip.Prefix](): parseTrustedProxies},
	})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	return cfg, cfg.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minJWTSecretBytes)
	}
	if modes := []TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}; !slices.Contains(modes, c.SMTP.TLSMode) {
		return fmt.Errorf("SMTP_TLS is %q, expected one of %q", c.SMTP.TLSMode, modes)
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		return fmt.Errorf("parse MAIL_FROM %q: %w", c.SMTP.From, err)
	}
	if c.Database.MaxConnections <= 0 || c.HTTP.LoginRequestLimitPerIP <= 0 || c.HTTP.SocketPingInterval <= 0 {
		return errors.New("DATABASE_MAX_CONNECTIONS, LOGIN_REQUEST_LIMIT_PER_IP and SOCKET_PING_INTERVAL must be positive")
	}
	return nil
}

func parseTrustedProxies(list string) (any, error) {
	var prefixes []netip.Prefix
	for entry := range strings.SplitSeq(list, ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR range", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
