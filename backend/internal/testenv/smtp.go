package testenv

import (
	"crypto/rand"
	"crypto/tls"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/mail"
)

// SMTPInbox holds the messages that a loopback SMTP server received.
type SMTPInbox struct {
	// Config has the settings that the server accepts.
	Config   mail.SMTPConfig
	mutex    sync.Mutex
	messages []mail.Message
}

// StartSMTPServer starts a server for a value of SMTP_SECURITY. With tlsConfig, it requires authentication over TLS.
func StartSMTPServer(t testing.TB, security string, tlsConfig *tls.Config) *SMTPInbox {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &SMTPInbox{Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Hoverspot <no-reply@example.com>", Security: security,
	}}
	if tlsConfig != nil {
		inbox.Config.Username, inbox.Config.Password = "hoverspot", rand.Text()
	}
	if security == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	server.TLSConfig = tlsConfig
	result := make(chan error, 1)
	go func() { result <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, server.Close())
		require.NoError(t, <-result)
	})
	return inbox
}

// ListMessages returns the messages in the order of their arrival.
func (i *SMTPInbox) ListMessages() []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messages)
}

type smtpSession struct {
	inbox           *SMTPInbox
	recipient       string
	isAuthenticated bool
}

func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }
func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == s.inbox.Config.Username && password == s.inbox.Config.Password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.inbox.Config.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	received, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages = append(s.inbox.messages, mail.Message{To: s.recipient, Subject: subject, Body: string(body)})
	return nil
}
