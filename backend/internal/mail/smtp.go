// Package mail writes the messages that users receive and sends them by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig holds the SMTP_* environment variables.
type SMTPConfig struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// DisabledSender is the sender of a deployment without SMTP_HOST. Its tasks are retried, so a late configuration
// still delivers them.
type DisabledSender struct{}

// Send always fails.
func (DisabledSender) Send(context.Context, Message) error {
	return errors.New("send mail: SMTP_HOST is not set")
}

// SMTPSender delivers messages through one SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config. It opens no connection.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("configure mail: SMTP_FROM %q is not an address: %w", config.From, err)
	}
	securityOption, isKnown := map[string]gomail.Option{
		"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
		"tls":      gomail.WithSSL(),
		"none":     gomail.WithTLSPolicy(gomail.NoTLS),
	}[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("configure mail: SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure mail: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send delivers message over a new connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient address: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
