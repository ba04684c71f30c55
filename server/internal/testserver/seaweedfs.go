package testserver

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"rimwise/server/internal/s3"
)

const s3IdentityFormat = `{"identities": [{"name": "test", "actions": ["Admin", "Read", "Write", "List"],
	"credentials": [{"accessKey": %q, "secretKey": %q}]}]}`

// S3 is a running SeaweedFS that checks request signatures.
type S3 struct {
	*Process
	// Config locates a bucket that exists.
	Config s3.Config
}

// StartS3 starts SeaweedFS with its S3 gateway and without telemetry.
func StartS3(t testing.TB) *S3 {
	t.Helper()
	directory := createDataDirectory(t)
	components := []string{"s3", "master", "volume", "filer"}
	ports := findFreePorts(t, 2*len(components))
	config := s3.Config{
		Endpoint:        "http://" + formatAddress(ports[0]),
		Bucket:          "rimwise-test",
		Region:          "us-east-1",
		AccessKeyID:     "test-access-key",
		SecretAccessKey: "test-secret-key",
	}
	identityPath := filepath.Join(directory, "s3.json")
	if err := os.WriteFile(identityPath, fmt.Appendf(nil, s3IdentityFormat, config.AccessKeyID, config.SecretAccessKey), 0o600); err != nil {
		t.Fatalf("write S3 identity: %v", err)
	}
	arguments := []string{
		"weed", "-logtostderr", "server", "-dir=" + directory, "-ip=" + loopbackHost, "-ip.bind=" + loopbackHost,
		"-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=64",
		"-volume.max=32", "-volume.minFreeSpace=0", "-volume.preStopSeconds=0",
		"-filer.localSocket=" + filepath.Join(directory, "filer.sock"),
		"-s3", "-s3.config=" + identityPath, "-s3.port.iceberg=0", "-s3.localSocket=" + filepath.Join(directory, "s3.sock"),
	}
	for index, component := range components {
		arguments = append(arguments, "-"+component+".port="+ports[2*index], "-"+component+".port.grpc="+ports[2*index+1])
	}
	// SeaweedFS creates a bucket on an administrator's first write.
	process := startProcess(t, ports[0], arguments, func(ctx context.Context) error {
		return s3.NewBucket(config).PutObject(ctx, "readiness", []byte("ready"))
	})
	return &S3{Process: process, Config: config}
}
