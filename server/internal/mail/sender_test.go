package mail

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"canthus/internal/config"
)

type recordingSession struct{ messages chan string }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- string(message)
	return err
}

// newLoopbackSender returns a Sender to a plain-text SMTP server, and the messages that the server receives.
func newLoopbackSender(t *testing.T, tlsMode string) (*Sender, chan string) {
	session := recordingSession{messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	port := listener.Addr().(*net.TCPAddr).Port
	sender, err := NewSender(config.SMTP{Host: "127.0.0.1", Port: port, TLS: tlsMode, From: "Canthus <canthus@example.com>"})
	require.NoError(t, err)
	return sender, session.messages
}

func TestSendSignInCode_DeliversTheCode(t *testing.T) {
	sender, messages := newLoopbackSender(t, "none")

	require.NoError(t, sender.SendSignInCode(t.Context(), "user@example.com", "012345"))

	message := <-messages
	assert.Contains(t, message, "To: <user@example.com>")
	assert.Contains(t, message, "Your Canthus code is 012345")
}

func TestSendSignInCode_RefusesAServerWithoutStartTLS(t *testing.T) {
	sender, messages := newLoopbackSender(t, "starttls")

	err := sender.SendSignInCode(t.Context(), "user@example.com", "012345")

	require.Error(t, err)
	assert.Empty(t, messages)
}
