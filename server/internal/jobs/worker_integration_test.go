//go:build integration

package jobs

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"path"
	"testing"

	"github.com/hibiken/asynq"

	"rimwise/server/internal/account"
	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/images"
	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/mail"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

// fixture is a queue on real Redis whose mail jobs deliver to a real SMTP server.
type fixture struct {
	t        *testing.T
	redis    *testserver.Process
	mailpit  *testserver.Mailpit
	queue    *Queue
	accounts *account.Service
	images   *images.Service
	objects  *imagestest.Backend
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, redis: testserver.StartRedis(t), mailpit: testserver.StartMailpit(t), objects: imagestest.NewBackend()}
	mailer, err := mail.NewSMTPMailer("smtp://"+f.mailpit.Address, "catalog@example.com")
	assert.NoError(t, err)
	f.queue, err = NewQueue("redis://"+f.redis.Address, slog.New(slog.NewTextHandler(t.Output(), nil)))
	assert.NoError(t, err)
	t.Cleanup(func() { assert.ErrorIs(t, f.queue.Close(), nil) })
	db := mysqltest.OpenDatabase(t)
	accounttest.CreateEditor(t, db, "editor@example.com")
	f.accounts, _ = accounttest.NewService(db, func(config *account.Config) {
		config.Queue, config.Mailer = f.queue, mailer
	})
	f.images = images.NewService(f.objects, f.queue)
	return f
}

// startWorker runs the worker until the test ends, and fails the test unless it then stops cleanly.
func (f *fixture) startWorker() {
	result := make(chan error)
	go func() { result <- f.queue.RunWorker(f.t.Context(), f.accounts, f.images) }()
	f.t.Cleanup(func() { assert.ErrorIs(f.t, <-result, nil) })
}

func (f *fixture) assertDeliveredSubject(expected string) {
	f.t.Helper()
	if actual := f.mailpit.WaitForMessage().Subject; actual != expected {
		f.t.Errorf("actual subject %q, expected %q", actual, expected)
	}
}

func (f *fixture) waitForDeliveryStatus(expected account.DeliveryStatus) {
	f.t.Helper()
	testserver.WaitUntil(f.t, func(ctx context.Context) error {
		editors, err := f.accounts.ListEditors(ctx)
		if err == nil && editors[0].DeliveryStatus != expected {
			return fmt.Errorf("actual delivery status %q, expected %q", editors[0].DeliveryStatus, expected)
		}
		return err
	})
}

func TestWorkerDeliversAnInvitation(t *testing.T) {
	f := newFixture(t)
	f.startWorker()

	assert.NoError(t, f.accounts.InviteEditor(t.Context(), "invited@example.com"))

	f.assertDeliveredSubject("You are invited to edit the Rimwise catalog")
}

func TestWorkerCreatesARendition(t *testing.T) {
	f := newFixture(t)
	f.startWorker()

	url, err := f.images.Upload(t.Context(), bytes.NewReader(imagestest.CreatePNG(t, 8, 8)))

	assert.NoError(t, err)
	testserver.WaitUntil(t, func(ctx context.Context) error {
		_, err := f.objects.GetObject(ctx, "images/"+path.Base(url))
		return err
	})
}

func TestFailedDeliveryIsRetried(t *testing.T) {
	f := newFixture(t)
	f.startWorker()
	f.mailpit.Kill()
	assert.NoError(t, f.accounts.RequestPasswordReset(t.Context(), "editor@example.com"))
	f.waitForDeliveryStatus(account.DeliveryFailed)
	f.mailpit.Start()

	// This skips the backoff delay of the scheduled retry.
	inspector := asynq.NewInspectorFromRedisClient(f.queue.redisClient)
	testserver.WaitUntil(t, func(context.Context) error {
		if taskCount, err := inspector.RunAllRetryTasks("default"); taskCount == 0 {
			return errors.Join(errors.New("no retry is scheduled"), err)
		}
		return nil
	})

	f.waitForDeliveryStatus(account.DeliverySent)
}

func TestWorkerStartedWithoutRedisRunsEarlierTasksWhenItReturns(t *testing.T) {
	f := newFixture(t)
	assert.NoError(t, f.accounts.RequestPasswordReset(t.Context(), "editor@example.com"))
	f.redis.Stop()
	f.startWorker()
	assert.ErrorIs(t, f.accounts.InviteEditor(t.Context(), "invited@example.com"), account.ErrQueueUnavailable)

	f.redis.Start()

	f.assertDeliveredSubject("Reset your Rimwise password")
}

func TestWorkerStopsWhileRedisIsDown(t *testing.T) {
	f := newFixture(t)
	f.redis.Kill()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, f.queue.RunWorker(ctx, f.accounts, f.images))
}
