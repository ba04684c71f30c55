package catalogsync

import (
	"crypto/sha256"
	"fmt"
	"io"

	"github.com/klauspost/compress/gzip"

	"rimwise/server/internal/catalog"
)

// snapshotSendfileHandleCount is the number of concurrent responses that can use sendfile.
const snapshotSendfileHandleCount = 64

// Payload is an immutable CatalogChanges document. Only its compressed form is kept.
type Payload struct {
	Version    catalog.Version
	GzipLength int
	JSONLength int
	ETag       string
	compressed *spillBuffer
}

// WriteGzip writes the compressed document to w.
func (p *Payload) WriteGzip(w io.Writer) error {
	return p.compressed.writeContent(w)
}

// WriteJSON writes the uncompressed document to w.
func (p *Payload) WriteJSON(w io.Writer) error {
	reader, err := gzip.NewReader(p.compressed.newReader())
	if err != nil {
		return err
	}
	_, err = reader.WriteTo(w)
	return err
}

// formatETag takes the SHA-256 digest of the content, so all instances agree. The ETag is weak because it covers every
// content coding.
func formatETag(digest []byte) string {
	return fmt.Sprintf(`W/"%x"`, digest[:12])
}

// encodePayload compresses one record at a time, so the uncompressed document is never in memory.
func encodePayload(changes catalog.Changes) (*Payload, error) {
	sendfileHandleCount := 0
	if changes.IsSnapshot {
		sendfileHandleCount = snapshotSendfileHandleCount
	}
	compressed, hash := newSpillBuffer(sendfileHandleCount), sha256.New()
	compressor := gzip.NewWriter(io.MultiWriter(compressed, hash))
	stream := newJSONStream(compressor)

	stream.writeValue(`{"version":`, changes.Version.Number)
	stream.writeValue(`,"revisionId":`, changes.Version.RevisionID)
	stream.writeValue(`,"isSnapshot":`, changes.IsSnapshot)
	stream.writeValue(`,"manufacturer":`, changes.Manufacturer)
	writeArray(stream, `,"clipStyles":`, changes.ClipStyles)
	writeArray(stream, `,"products":`, changes.Products)
	writeArray(stream, `,"fitmentRules":`, changes.FitmentRules)
	writeArray(stream, `,"articles":`, changes.Articles)
	writeArray(stream, `,"contacts":`, changes.Contacts)
	stream.writeValue(`,"deleted":`, changes.Deleted)
	stream.writeText("}")
	if stream.err != nil {
		return nil, fmt.Errorf("encode catalog version %d: %w", changes.Version.Number, stream.err)
	}
	if err := compressor.Close(); err != nil {
		return nil, fmt.Errorf("compress catalog version %d: %w", changes.Version.Number, err)
	}

	compressed.finish()
	return &Payload{
		Version:    changes.Version,
		GzipLength: compressed.fileLength + len(compressed.tail),
		JSONLength: stream.length,
		ETag:       formatETag(hash.Sum(nil)),
		compressed: compressed,
	}, nil
}
