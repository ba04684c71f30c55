// Package apitest is an HTTP client for tests that validates every response against openapi.yaml.
package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"rimwise/server/api"
)

// responseTimeout ends a wait for something that should have happened long before. It is not a performance requirement.
const responseTimeout = time.Minute

// ErrContractViolation marks a complete response that openapi.yaml does not allow.
var ErrContractViolation = errors.New("response violates openapi.yaml")

var httpClient = &http.Client{
	Timeout:   responseTimeout,
	Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true},
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/png", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Response is a fully read response.
type Response struct {
	Status int
	Header http.Header
	// Body is decompressed. TransferredBytes is its size before that.
	Body             []byte
	TransferredBytes int
}

// Client calls the server at BaseURL. Its headers arguments alternate between names and values.
type Client struct {
	BaseURL string
}

// Get sends a GET request and fails the test unless the response is valid.
func (c Client) Get(t testing.TB, path string, headers ...string) Response {
	t.Helper()
	response, err := c.Send(http.MethodGet, path, "", headers...)
	if err != nil {
		t.Fatalf("GET %s: %v", path, err)
	}
	return response
}

// Post sends a JSON body and fails the test unless the response is valid.
func (c Client) Post(t testing.TB, path, body string) Response {
	t.Helper()
	response, err := c.Send(http.MethodPost, path, body, "Content-Type", "application/json")
	if err != nil {
		t.Fatalf("POST %s: %v", path, err)
	}
	return response
}

// Send returns a transport error, an error that wraps ErrContractViolation, or a valid response.
func (c Client) Send(method, path, body string, headers ...string) (Response, error) {
	request, err := http.NewRequest(method, c.BaseURL+path, strings.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	for index := 0; index < len(headers); index += 2 {
		request.Header.Add(headers[index], headers[index+1])
	}
	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, TransferredBytes: len(content)}
	if response.Header.Get("Content-Encoding") == "gzip" {
		response.Body, err = decompress(content)
	}
	if err == nil {
		err = validateResponse(request, response)
	}
	if err != nil {
		return response, fmt.Errorf("%w: %w", ErrContractViolation, err)
	}
	return response, nil
}

// Decode returns the body of a 200 response. It fails the test on a field that the contract does not define.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	if response.Status != http.StatusOK {
		t.Fatalf("actual status %d with body %s, expected 200", response.Status, response.Body)
	}
	var value T
	decoder := json.NewDecoder(bytes.NewReader(response.Body))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&value); err != nil {
		t.Fatalf("decode %T: %v", value, err)
	}
	return value
}

// AssertError checks the status and code of an error response, and that no cache may store it.
func AssertError(t testing.TB, response Response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	var actual api.Error
	if err := json.Unmarshal(response.Body, &actual); err != nil || response.Status != expectedStatus || actual.Code != expectedCode {
		t.Errorf("actual %d %s, expected %d %s", response.Status, response.Body, expectedStatus, expectedCode)
	}
	if actual := response.Header.Get("Cache-Control"); actual != "no-store" {
		t.Errorf("actual Cache-Control %q, expected no-store", actual)
	}
}

func decompress(content []byte) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}

func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
