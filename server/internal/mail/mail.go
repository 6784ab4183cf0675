// Package mail sends email by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Shorter than the app's 15 s timeout, so that the app receives the failure.
const sendTimeout = 10 * time.Second

// Sender sends plain-text messages through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender parses smtpURL, which is smtp://[user:password@]host[:port] for STARTTLS or smtps://
// for implicit TLS. Only an smtp:// host on loopback is reached without TLS.
func NewSender(smtpURL, fromAddress string) (*Sender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		// The parse error is omitted because it repeats the URL's password.
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	from, err := netmail.ParseAddress(fromAddress)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", fromAddress, err)
	}
	if from.Name == "" {
		from.Name = "Storypole"
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(server *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, discovery refuses PLAIN, the one mechanism that nearly every server offers.
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithPort(gomail.DefaultPortTLS))
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authType),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}

// Send delivers one message over a connection of its own.
func (s *Sender) Send(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Address: recipient})
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	// Once connected, go-mail ignores ctx and applies its timeout to each stage separately.
	result := make(chan error, 1)
	go func() { result <- s.client.DialAndSendWithContext(ctx, message) }()
	select {
	case <-ctx.Done():
		return fmt.Errorf("send mail: %w", ctx.Err())
	case err := <-result:
		if err != nil {
			// The error is logged, and both go-mail and the SMTP reply name a refused recipient.
			return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), recipient, "recipient"))
		}
		return nil
	}
}
