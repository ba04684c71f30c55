//go:build integration

package mail

import (
	netmail "net/mail"
	"testing"

	"github.com/google/go-cmp/cmp"

	"rimwise/server/internal/account"
	"rimwise/server/internal/testserver"
)

func TestSendAuthenticatesAndDeliversTheMessage(t *testing.T) {
	server := testserver.StartMailpit(t)
	mailer, err := NewSMTPMailer("smtp://user%40example.com:secret@"+server.Address, "Rimwise <catalog@example.com>")
	if err != nil {
		t.Fatal(err)
	}
	body := "Señal: https://rimwise.example.com/console/reset-password#ABCDEFGHIJKLMNOPQRSTUVWXYZ234567"

	if err := mailer.Send(t.Context(), account.Message{To: "editor@example.com", Subject: "Contraseña", Body: body}); err != nil {
		t.Fatal(err)
	}

	expected := testserver.ReceivedMessage{
		From:     netmail.Address{Name: "Rimwise", Address: "catalog@example.com"},
		To:       []netmail.Address{{Address: "editor@example.com"}},
		Subject:  "Contraseña",
		Text:     body + "\r\n",
		Username: "user@example.com",
	}
	if diff := cmp.Diff(expected, server.WaitForMessage()); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func TestSendFailsDuringAnOutageAndWorksAfterIt(t *testing.T) {
	server := testserver.StartMailpit(t)
	server.Kill()
	mailer, err := NewSMTPMailer("smtp://"+server.Address, "catalog@example.com")
	if err != nil {
		t.Fatal(err)
	}
	message := account.Message{To: "editor@example.com", Subject: "Subject", Body: "Body"}
	if err := mailer.Send(t.Context(), message); err == nil {
		t.Fatal("Send succeeded during the outage, expected an error")
	}

	server.Start()

	if err := mailer.Send(t.Context(), message); err != nil {
		t.Errorf("Send after the outage: %v", err)
	}
}
