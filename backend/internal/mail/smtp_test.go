// The test certificate then replaces the root certificates of the system, on every platform.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/mail"
	"hoverspot/internal/testenv"
)

var message = mail.Message{To: "pilot@example.com", Subject: "Réinitialisation", Body: "Grüße 🚁\r\n"}

// getTrustedTLSConfig borrows the certificate of httptest, which is valid for 127.0.0.1 and not for localhost.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

func sendMessage(t *testing.T, config mail.SMTPConfig) error {
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestMessageIsDeliveredWithEncryptionAndAuthentication(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		inbox := testenv.StartSMTPServer(t, security, getTrustedTLSConfig())

		require.NoError(t, sendMessage(t, inbox.Config), security)

		assert.Equal(t, []mail.Message{message}, inbox.ListMessages(), security)
	}
}

func TestWrongPasswordFailsDelivery(t *testing.T) {
	config := testenv.StartSMTPServer(t, "starttls", getTrustedTLSConfig()).Config
	config.Password = "wrong"

	assert.ErrorContains(t, sendMessage(t, config), "SMTP AUTH failed")
}

func TestServerWithoutSTARTTLSIsRefused(t *testing.T) {
	config := testenv.StartSMTPServer(t, "none", nil).Config
	config.Security = "starttls"

	assert.ErrorContains(t, sendMessage(t, config), "STARTTLS")
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	config := testenv.StartSMTPServer(t, "starttls", getTrustedTLSConfig()).Config
	config.Host = "localhost"

	assert.ErrorContains(t, sendMessage(t, config), "certificate is valid for")
}
