// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"canthus/internal/config"
	"canthus/internal/model"
)

const sendTimeout = 10 * time.Second

const signInBodyFormat = `Your Canthus code is %s

Enter it in the app within %.0f minutes. It works once.

If you did not ask for a code, you can ignore this email.
`

var tlsOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender delivers mail through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates settings without connecting.
func NewSender(settings config.SMTP) (*Sender, error) {
	tlsOption, isKnown := tlsOptions[settings.TLS]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_TLS %q must be starttls, tls or none", settings.TLS)
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	options := []gomail.Option{tlsOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendSignInCode emails code to email.
func (s *Sender) SendSignInCode(ctx context.Context, email, code string) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return err
	}
	if err := message.To(email); err != nil {
		return err
	}
	message.Subject(code + " is your Canthus code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(signInBodyFormat, code, model.SignInCodeLifetime.Minutes()))
	return s.client.DialAndSendWithContext(ctx, message)
}
