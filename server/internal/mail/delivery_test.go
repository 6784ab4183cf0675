package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// userInfo has the password p@ss/word.
const userInfo = "user:p%40ss%2Fword@"

// delivery is how a message arrived.
type delivery struct {
	isEncrypted bool
	password    string
}

// sink is an SMTP server that offers STARTTLS and AUTH PLAIN.
type sink struct {
	server          *smtp.Server
	clientTLSConfig *tls.Config
	deliveries      chan delivery
}

func newSink(t *testing.T) *sink {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	certificate, roots := certificateSource.Certificate(), x509.NewCertPool()
	roots.AddCert(certificate)

	created := &sink{clientTLSConfig: &tls.Config{RootCAs: roots, ServerName: certificate.DNSNames[0]}, deliveries: make(chan delivery, 1)}
	created.server = smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &sinkSession{delivery{isEncrypted: isEncrypted}, created.deliveries}, nil
	}))
	created.server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	created.server.AllowInsecureAuth = true
	return created
}

func (s *sink) serve(listener net.Listener) (address string) {
	go func() { _ = s.server.Serve(listener) }()
	return listener.Addr().String()
}

func (s *sink) newSender(t *testing.T, smtpURL string) *Sender {
	t.Helper()
	sender, err := NewSender(smtpURL, "no-reply@storypole.test")
	require.NoError(t, err)
	require.NoError(t, sender.client.SetTLSConfig(s.clientTLSConfig))
	return sender
}

// newRemoteSender returns a sender for an smtp:// host that is not loopback, and connects it to the sink.
func (s *sink) newRemoteSender(t *testing.T) *Sender {
	t.Helper()
	sender, address := s.newSender(t, "smtp://"+userInfo+"mail.storypole.test"), s.serve(openListener(t))
	dialSink := func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, address)
	}
	require.NoError(t, gomail.WithDialContextFunc(dialSink)(sender.client))
	return sender
}

type sinkSession struct {
	delivery   delivery
	deliveries chan<- delivery
}

func (s *sinkSession) Reset()                               {}
func (s *sinkSession) Logout() error                        { return nil }
func (s *sinkSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *sinkSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *sinkSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s *sinkSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		s.delivery.password = password
		return nil
	}), nil
}

func (s *sinkSession) Data(io.Reader) error {
	s.deliveries <- s.delivery
	return nil
}

func openListener(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func sendMessage(ctx context.Context, sender *Sender) error {
	return sender.Send(ctx, "sam@storypole.test", "Subject", "Body")
}

func TestRemoteServerIsAuthenticatedAfterSTARTTLS(t *testing.T) {
	sink := newSink(t)

	require.NoError(t, sendMessage(t.Context(), sink.newRemoteSender(t)))

	assert.Equal(t, delivery{isEncrypted: true, password: "p@ss/word"}, <-sink.deliveries)
}

func TestRemoteServerWithoutSTARTTLSIsRefused(t *testing.T) {
	sink := newSink(t)
	sink.server.TLSConfig = nil

	assert.ErrorContains(t, sendMessage(t.Context(), sink.newRemoteSender(t)), "STARTTLS")
}

func TestSMTPSUsesImplicitTLS(t *testing.T) {
	sink := newSink(t)
	sender := sink.newSender(t, "smtps://"+userInfo+sink.serve(tls.NewListener(openListener(t), sink.server.TLSConfig)))

	require.NoError(t, sendMessage(t.Context(), sender))

	assert.Equal(t, delivery{isEncrypted: true, password: "p@ss/word"}, <-sink.deliveries)
}

func TestLoopbackServerIsAuthenticatedWithoutTLS(t *testing.T) {
	sink := newSink(t)
	sender := sink.newSender(t, "smtp://"+userInfo+sink.serve(openListener(t)))

	require.NoError(t, sendMessage(t.Context(), sender))

	assert.Equal(t, delivery{isEncrypted: false, password: "p@ss/word"}, <-sink.deliveries)
}

func TestSendReturnsAtItsDeadlineWhileTheServerIsSilent(t *testing.T) {
	sender, err := NewSender("smtp://"+openListener(t).Addr().String(), "no-reply@storypole.test")
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, sendMessage(ctx, sender), context.DeadlineExceeded)
}
