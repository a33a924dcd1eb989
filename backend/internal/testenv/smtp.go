package testenv

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/mail"
)

// smtpInbox holds the messages that a loopback SMTP server received.
type smtpInbox struct {
	config   mail.SMTPConfig
	mutex    sync.Mutex
	messages []mail.Message
}

func startSMTPServer(t testing.TB) *smtpInbox {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &smtpInbox{config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Hoverspot <no-reply@example.com>", Security: "none",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	result := make(chan error, 1)
	go func() { result <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, server.Close())
		require.NoError(t, <-result)
	})
	return inbox
}

func (i *smtpInbox) listMessages() []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messages)
}

type smtpSession struct {
	inbox     *smtpInbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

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
