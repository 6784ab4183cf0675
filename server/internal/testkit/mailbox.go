package testkit

import (
	"io"
	"mime/quotedprintable"
	"net/http"
	"net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RejectedEmail is the one recipient that a Mailbox refuses.
const RejectedEmail = "rejected@storypole.test"

var magicLinkPattern = regexp.MustCompile(`/auth/magic\?token=(\w+)`)

// Mailbox is an SMTP server that keeps the latest message of each recipient.
type Mailbox struct {
	URL string
	// Stop closes the SMTP port. It also runs after the test.
	Stop func()

	bodyByRecipient sync.Map
}

// StartMailbox starts a Mailbox on a loopback port.
func StartMailbox(tb testing.TB) *Mailbox {
	tb.Helper()
	listener := Listen(tb)
	mailbox := &Mailbox{URL: "smtp://" + listener.Addr().String(), Stop: func() { _ = listener.Close() }}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	tb.Cleanup(mailbox.Stop)
	return mailbox
}

// ReadMessage returns the decoded body of the latest message to recipient.
func (m *Mailbox) ReadMessage(tb testing.TB, recipient string) string {
	tb.Helper()
	body, hasMessage := m.bodyByRecipient.Load(recipient)
	require.True(tb, hasMessage, "no message was sent to %s", recipient)
	return body.(string)
}

// RequestMagicToken requests a magic link for email, and returns the token that was mailed.
func (s *Server) RequestMagicToken(tb testing.TB, email string) string {
	tb.Helper()
	s.NewClient(tb).Post("/auth/magic", Object{"email": email}).RequireStatus(http.StatusNoContent)
	match := magicLinkPattern.FindStringSubmatch(s.Mailbox.ReadMessage(tb, email))
	require.NotNil(tb, match, "the message has no magic link")
	return match[1]
}

// VerifyMagicToken posts token.
func (c *Client) VerifyMagicToken(token string) Response {
	c.tb.Helper()
	return c.Post("/auth/magic/verify", Object{"token": token})
}

// LogInByMagicLink returns a client of a session that a magic link created.
func (s *Server) LogInByMagicLink(tb testing.TB, email string) *Client {
	tb.Helper()
	return s.NewSessionClient(tb, s.NewClient(tb).VerifyMagicToken(s.RequestMagicToken(tb, email)))
}

type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedEmail {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "<" + recipient + ">: unknown user"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.mailbox.bodyByRecipient.Store(s.recipient, string(body))
	return err
}
