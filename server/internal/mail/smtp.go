// Package mail delivers email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rimwise/server/internal/account"
)

const (
	smtpTimeout     = 15 * time.Second
	submissionPort  = 587
	implicitTLSPort = 465
)

// The message omits the URL, which can contain a password.
var errInvalidURL = errors.New("SMTP URL must have the form smtp[s]://[user:password@]host[:port][?starttls=off]")

// SMTPMailer implements account.Mailer.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer that connects once per message. The smtps scheme uses implicit
// TLS. The smtp scheme requires STARTTLS, unless the host is loopback or the URL has ?starttls=off.
func NewSMTPMailer(smtpURL, from string) (*SMTPMailer, error) {
	serverURL, err := url.Parse(smtpURL)
	if err != nil || serverURL.Hostname() == "" {
		return nil, errInvalidURL
	}
	options, err := buildClientOptions(serverURL)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(serverURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("sender address: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

func buildClientOptions(serverURL *url.URL) ([]gomail.Option, error) {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	port := submissionPort
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case serverURL.Scheme == "smtps":
		port = implicitTLSPort
		options = append(options, gomail.WithSSL())
	case serverURL.Scheme != "smtp":
		return nil, errInvalidURL
	case serverURL.Query().Get("starttls") == "off" || isLoopback(serverURL.Hostname()):
		authType = gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if serverURL.Port() != "" {
		var err error
		if port, err = strconv.Atoi(serverURL.Port()); err != nil {
			return nil, errInvalidURL
		}
	}
	if user := serverURL.User; user != nil {
		password, _ := user.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(user.Username()), gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port)), nil
}

func isLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

// Send delivers message to the SMTP server.
func (m *SMTPMailer) Send(ctx context.Context, message account.Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(email.From(m.from), email.To(message.To)); err != nil {
		return err
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := m.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
