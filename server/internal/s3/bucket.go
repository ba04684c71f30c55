// Package s3 stores objects in an S3-compatible bucket.
package s3

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awss3 "github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"rimwise/server/internal/images"
)

const (
	getTimeout = 8 * time.Second
	putTimeout = 20 * time.Second
	// maxAttempts is low because an editor or a phone is waiting for the answer.
	maxAttempts = 2
)

// Config locates a bucket. These are the only credentials used: the client reads no shared
// configuration file and contacts no instance metadata service.
type Config struct {
	Endpoint        string
	Bucket          string
	Region          string
	AccessKeyID     string
	SecretAccessKey string
	SessionToken    string
}

// Bucket implements images.ObjectStore.
type Bucket struct {
	client *awss3.Client
	name   string
}

// NewBucket returns a Bucket that connects on first use.
func NewBucket(config Config) *Bucket {
	credentials := aws.Credentials{
		AccessKeyID:     config.AccessKeyID,
		SecretAccessKey: config.SecretAccessKey,
		SessionToken:    config.SessionToken,
	}
	client := awss3.New(awss3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return credentials, nil
		}),
		RetryMaxAttempts: maxAttempts,
		// Many S3-compatible stores lack virtual-hosted buckets and the newer checksum headers.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Bucket{client: client, name: config.Bucket}
}

// PutObject creates or replaces the object called name.
func (b *Bucket) PutObject(ctx context.Context, name string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, putTimeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, &awss3.PutObjectInput{
		Bucket:      &b.name,
		Key:         &name,
		Body:        bytes.NewReader(content),
		ContentType: aws.String(http.DetectContentType(content)),
	})
	if err != nil {
		return fmt.Errorf("put object %q: %w", name, err)
	}
	return nil
}

// GetObject returns the content of the object called name, or images.ErrNotFound.
func (b *Bucket) GetObject(ctx context.Context, name string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, getTimeout)
	defer cancel()
	output, err := b.client.GetObject(ctx, &awss3.GetObjectInput{Bucket: &b.name, Key: &name})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, images.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %q: %w", name, err)
	}
	defer output.Body.Close()
	return io.ReadAll(output.Body)
}
