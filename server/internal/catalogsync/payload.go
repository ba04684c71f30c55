package catalogsync

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"iter"

	"github.com/klauspost/compress/gzip"

	"rimwise/server/internal/catalog"
)

// Payload is an immutable CatalogChanges document. Only its compressed form is kept in memory.
type Payload struct {
	Version    catalog.Version
	Gzip       []byte
	JSONLength int
	ETag       string
	gzipFiles  filePool
}

// WriteGzip writes the compressed document to w.
func (p *Payload) WriteGzip(w io.Writer) error {
	return p.gzipFiles.writeContent(w, p.Gzip)
}

// WriteJSON writes the uncompressed document to w.
func (p *Payload) WriteJSON(w io.Writer) error {
	reader, err := gzip.NewReader(bytes.NewReader(p.Gzip))
	if err != nil {
		return err
	}
	_, err = reader.WriteTo(w)
	return err
}

// computeETag depends only on content, so all instances agree. It is weak because it covers every content coding.
func computeETag(content []byte) string {
	digest := sha256.Sum256(content)
	return fmt.Sprintf(`W/"%x"`, digest[:12])
}

// encodePayload compresses one record at a time, so the uncompressed document is never in memory.
func encodePayload(changes catalog.Changes) (*Payload, error) {
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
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

	content := bytes.Clone(compressed.Bytes()) // The buffer's spare capacity is not retained.
	return &Payload{Version: changes.Version, Gzip: content, JSONLength: stream.length, ETag: computeETag(content)}, nil
}

// jsonStream writes JSON piece by piece. It keeps the first error and ignores later writes.
type jsonStream struct {
	output  io.Writer
	encoder *json.Encoder
	length  int
	err     error
}

func newJSONStream(output io.Writer) *jsonStream {
	stream := &jsonStream{output: output}
	stream.encoder = json.NewEncoder(stream)
	stream.encoder.SetEscapeHTML(false)
	return stream
}

func (s *jsonStream) Write(data []byte) (int, error) {
	count, err := s.output.Write(data)
	s.length += count
	return count, err
}

func (s *jsonStream) writeText(text string) {
	if s.err == nil {
		_, s.err = io.WriteString(s, text)
	}
}

func (s *jsonStream) writeValue(prefix string, value any) {
	if s.writeText(prefix); s.err == nil {
		s.err = s.encoder.Encode(value)
	}
}

func writeArray[Record any](stream *jsonStream, prefix string, records iter.Seq2[Record, error]) {
	if stream.writeText(prefix + "["); stream.err != nil {
		return
	}
	separator := ""
	for record, err := range records {
		if err != nil {
			stream.err = err
			return
		}
		stream.writeValue(separator, record)
		separator = ","
	}
	stream.writeText("]")
}
