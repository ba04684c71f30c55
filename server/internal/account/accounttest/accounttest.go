// Package accounttest runs an account.Service without Redis or an SMTP server.
package accounttest

import (
	"context"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/jmoiron/sqlx"
	"golang.org/x/crypto/bcrypt"

	"rimwise/server/internal/account"
	"rimwise/server/internal/mysql"
)

// Password is the password of every editor that CreateEditor adds.
const Password = "correct horse battery"

var tokenPattern = regexp.MustCompile(`#(\w+)`)

// Outbox implements account.Queue by running each job at once, and account.Mailer by recording.
type Outbox struct {
	// QueueError and MailError, when set, simulate an outage.
	QueueError error
	MailError  error

	service  *account.Service
	mutex    sync.Mutex
	messages []account.Message
}

// NewService returns a service on db with the cheapest bcrypt cost. Each configure function can replace settings.
func NewService(db *sqlx.DB, configure ...func(*account.Config)) (*account.Service, *Outbox) {
	outbox := &Outbox{}
	config := account.Config{
		Store:         mysql.NewAccountStore(db),
		Queue:         outbox,
		Mailer:        outbox,
		SessionSecret: []byte("a session secret that is only for tests"),
		PublicURL:     "https://rimwise.example.com/",
		PasswordCost:  bcrypt.MinCost,
	}
	for _, apply := range configure {
		apply(&config)
	}
	outbox.service = account.NewService(config)
	return outbox.service, outbox
}

// CreateEditor adds an active editor whose password is Password.
func CreateEditor(t testing.TB, db *sqlx.DB, email string) account.Editor {
	t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		t.Fatalf("hash password: %v", err)
	}
	editor, err := mysql.NewAccountStore(db).InsertEditor(t.Context(), email, string(passwordHash))
	if err != nil {
		t.Fatalf("insert editor %s: %v", email, err)
	}
	return editor
}

// EnqueueInvitation implements account.Queue.
func (o *Outbox) EnqueueInvitation(ctx context.Context, email string) error {
	return o.runJob(ctx, o.service.SendInvitation, email)
}

// EnqueuePasswordReset implements account.Queue.
func (o *Outbox) EnqueuePasswordReset(ctx context.Context, email string) error {
	return o.runJob(ctx, o.service.SendPasswordReset, email)
}

func (o *Outbox) runJob(ctx context.Context, job func(context.Context, string) error, email string) error {
	if o.QueueError == nil {
		_ = job(ctx, email) // As with the real queue, a job's failure does not reach the caller.
	}
	return o.QueueError
}

// Send implements account.Mailer.
func (o *Outbox) Send(_ context.Context, message account.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.MailError == nil {
		o.messages = append(o.messages, message)
	}
	return o.MailError
}

// ListMessages returns the delivered messages, oldest first.
func (o *Outbox) ListMessages() []account.Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.messages)
}

// GetLatestToken returns the token in the link of the latest message.
func (o *Outbox) GetLatestToken(t testing.TB) string {
	t.Helper()
	messages := o.ListMessages()
	if len(messages) == 0 {
		t.Fatal("no message was delivered")
	}
	return tokenPattern.FindStringSubmatch(messages[len(messages)-1].Body)[1]
}
