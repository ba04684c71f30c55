package catalogsync

import (
	"encoding/json"
	"io"
	"iter"
)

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
