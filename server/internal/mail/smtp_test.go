package mail

import (
	"strings"
	"testing"
)

func TestURLSelectsPortAndSTARTTLSPolicy(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtp://mail.example.com":                 "mail.example.com:587 TLSMandatory",
		"smtp://user:secret@mail.example.com:25":  "mail.example.com:25 TLSMandatory",
		"smtps://mail.example.com":                "mail.example.com:465 TLSMandatory",
		"smtp://mail.example.com:25?starttls=off": "mail.example.com:25 NoTLS",
		"smtp://localhost:1025":                   "localhost:1025 NoTLS",
	} {
		mailer, err := NewSMTPMailer(smtpURL, "catalog@example.com")
		if err != nil {
			t.Fatalf("%s: %v", smtpURL, err)
		}

		if actual := mailer.client.ServerAddr() + " " + mailer.client.TLSPolicy(); actual != expected {
			t.Errorf("%s: actual %q, expected %q", smtpURL, actual, expected)
		}
	}
}

func TestInvalidURLIsRefusedWithoutQuotingItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"", "mail.example.com:25", "http://user:secret@example.com", "smtp://user:secret@example.com:port"} {
		_, actual := NewSMTPMailer(smtpURL, "catalog@example.com")

		if actual == nil || strings.Contains(actual.Error(), "secret") {
			t.Errorf("%q: actual error %v, expected an error without the password", smtpURL, actual)
		}
	}
}

func TestInvalidSenderIsRefused(t *testing.T) {
	if _, err := NewSMTPMailer("smtp://localhost", "not an address"); err == nil {
		t.Error("NewSMTPMailer succeeded, expected an error")
	}
}
