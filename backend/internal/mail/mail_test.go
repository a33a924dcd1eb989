package mail_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/api"
	"hoverspot/internal/mail"
)

func TestEveryTemplateExistsInEveryLanguageOfContract(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	values := map[string]string{"Code": "1", "Minutes": "15", "DisplayName": "Pilot", "SpotName": "Lake", "Reason": "Private land"}
	for _, language := range document.Components.Schemas["Language"].Value.Enum {
		for _, name := range []mail.Template{mail.PasswordReset, mail.SpotApproved, mail.SpotRejected, mail.SpotUnpublished} {
			message, err := mail.Compose("pilot@example.com", fmt.Sprint(language), name, values)

			require.NoError(t, err)
			assert.NotEmpty(t, message.Subject)
			assert.NotEmpty(t, message.Body)
		}
	}
}

func TestUserTextStaysLiteralAndOutOfSubject(t *testing.T) {
	const spotName = "{{.Code}}\r\nBcc: other@example.com"

	message, err := mail.Compose("pilot@example.com", "en", mail.SpotApproved, map[string]string{"DisplayName": "Pilot", "SpotName": spotName})

	require.NoError(t, err)
	assert.Equal(t, "Your spot is on the map", message.Subject)
	assert.Contains(t, message.Body, spotName)
}

func TestInvalidSMTPSettingIsNamed(t *testing.T) {
	for expectedName, config := range map[string]mail.SMTPConfig{
		"SMTP_FROM":     {Host: "smtp.example.com", Port: 587, Security: "starttls"},
		"SMTP_SECURITY": {Host: "smtp.example.com", Port: 587, Security: "ssl", From: "no-reply@example.com"},
	} {
		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, expectedName)
	}
}
