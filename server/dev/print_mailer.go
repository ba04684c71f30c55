package main

import (
	"context"
	"fmt"
	"io"

	"rimwise/server/internal/account"
)

// printMailer implements account.Mailer by writing each message, link included, to output.
type printMailer struct {
	output io.Writer
}

func newPrintMailer(output io.Writer) printMailer {
	return printMailer{output: output}
}

func (m printMailer) Send(_ context.Context, message account.Message) error {
	_, err := fmt.Fprintf(m.output, "\n----- Email -----\nTo: %s\nSubject: %s\n\n%s-----------------\n\n", message.To, message.Subject, message.Body)
	return err
}
