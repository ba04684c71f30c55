package testserver

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"net/mail"
	"testing"
)

// Mailpit is a running SMTP server that keeps what it receives. Address is its SMTP address.
type Mailpit struct {
	*Process
	apiURL string
}

// ReceivedMessage is an email as Mailpit parsed it.
type ReceivedMessage struct {
	From     mail.Address
	To       []mail.Address
	Subject  string
	Text     string
	Username string
}

// StartMailpit starts Mailpit without TLS. It accepts any credentials, or none.
func StartMailpit(t testing.TB) *Mailpit {
	t.Helper()
	ports := findFreePorts(t, 2)
	smtpAddress, httpAddress := formatAddress(ports[0]), formatAddress(ports[1])
	arguments := []string{
		"mailpit", "--smtp", smtpAddress, "--listen", httpAddress, "--database", createDataDirectory(t) + "/mailpit.db",
		"--disable-version-check", "--smtp-disable-rdns", "--smtp-auth-accept-any", "--smtp-auth-allow-insecure",
	}
	process := startProcess(t, ports[0], arguments, func(ctx context.Context) error {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", smtpAddress)
		if err != nil {
			return err
		}
		return connection.Close()
	})
	return &Mailpit{Process: process, apiURL: "http://" + httpAddress + "/api/v1"}
}

// WaitForMessage returns the latest message, once there is one.
func (m *Mailpit) WaitForMessage() ReceivedMessage {
	m.t.Helper()
	var message ReceivedMessage
	WaitUntil(m.t, func(ctx context.Context) error {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, m.apiURL+"/message/latest", nil)
		if err != nil {
			return err
		}
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return err
		}
		defer response.Body.Close()
		if response.StatusCode != http.StatusOK {
			return fmt.Errorf("get latest message: status %d", response.StatusCode)
		}
		return json.NewDecoder(response.Body).Decode(&message)
	})
	return message
}
