package console

import (
	"bytes"
	"log/slog"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/go-chi/chi/v5"
	"github.com/jmoiron/sqlx"

	"rimwise/server/internal/account/accounttest"
	"rimwise/server/internal/images/imagestest"
	"rimwise/server/internal/importer"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

// testServer is a console on a loopback port.
type testServer struct {
	*Console
	db      *sqlx.DB
	outbox  *accounttest.Outbox
	t       *testing.T
	baseURL string
}

// testClient is a browser: it keeps cookies and follows redirects. Its paths are relative to BasePath.
type testClient struct {
	t          *testing.T
	baseURL    string
	httpClient *http.Client
}

// testPage is a parsed response.
type testPage struct {
	*goquery.Document
	Status int
	Header http.Header
	Body   []byte
	// Path is the path after redirects, relative to BasePath.
	Path string
}

// startServer marks the test as parallel and starts a console on a database of its own. Each configure function can
// replace dependencies before the console is built.
func startServer(t *testing.T, configure ...func(*Dependencies)) *testServer {
	t.Helper()
	t.Parallel()
	router := chi.NewRouter()
	server := httptest.NewUnstartedServer(router)
	db := mysqltest.OpenDatabase(t)
	accounts, outbox := accounttest.NewService(db)
	dependencies := Dependencies{
		Catalog:   mysql.NewCatalogStore(db),
		Accounts:  accounts,
		Images:    imagestest.NewService(),
		Logger:    slog.New(slog.NewTextHandler(t.Output(), nil)),
		PublicURL: &url.URL{Scheme: "http", Host: server.Listener.Addr().String()},
	}
	dependencies.Imports = importer.NewJobRunner(mysql.NewImportJobStore(db), dependencies.Catalog, dependencies.Logger)
	t.Cleanup(dependencies.Imports.Close)
	for _, apply := range configure {
		apply(&dependencies)
	}
	console, err := New(dependencies)
	assert.NoError(t, err)
	router.Mount(BasePath, console.Handler())
	server.Start()
	t.Cleanup(server.Close)
	return &testServer{Console: console, t: t, db: db, outbox: outbox, baseURL: server.URL + BasePath}
}

// newClient returns an anonymous client.
func (s *testServer) newClient() *testClient {
	jar, err := cookiejar.New(nil)
	assert.NoError(s.t, err)
	return &testClient{t: s.t, baseURL: s.baseURL, httpClient: &http.Client{Jar: jar}}
}

func (c *testClient) get(path string) *testPage {
	c.t.Helper()
	return c.send(c.newRequest(http.MethodGet, path, nil))
}

func (c *testClient) post(path string, values url.Values) *testPage {
	c.t.Helper()
	request := c.newRequest(http.MethodPost, path, []byte(values.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return c.send(request)
}

// postFile sends values and one file as multipart/form-data.
func (c *testClient) postFile(path string, values url.Values, fieldName, fileName string, content []byte) *testPage {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, fieldValues := range values {
		for _, value := range fieldValues {
			assert.NoError(c.t, writer.WriteField(name, value))
		}
	}
	part, err := writer.CreateFormFile(fieldName, fileName)
	assert.NoError(c.t, err)
	_, err = part.Write(content)
	assert.NoError(c.t, err)
	assert.NoError(c.t, writer.Close())
	request := c.newRequest(http.MethodPost, path, body.Bytes())
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return c.send(request)
}

func (c *testClient) newRequest(method, path string, body []byte) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	assert.NoError(c.t, err)
	return request
}

func (c *testClient) send(request *http.Request) *testPage {
	c.t.Helper()
	response, err := c.httpClient.Do(request)
	assert.NoError(c.t, err)
	defer func() { _ = response.Body.Close() }()
	var body bytes.Buffer
	_, err = body.ReadFrom(response.Body)
	assert.NoError(c.t, err)
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(body.Bytes()))
	assert.NoError(c.t, err)
	return &testPage{
		Document: document,
		Status:   response.StatusCode,
		Header:   response.Header,
		Body:     body.Bytes(),
		Path:     strings.TrimPrefix(response.Request.URL.Path, BasePath),
	}
}

// getText returns the text of the elements that match selector, joined by spaces.
func (p *testPage) getText(selector string) string {
	return strings.Join(p.listTexts(selector), " ")
}

// listTexts returns the text of each element that matches selector, with whitespace collapsed.
func (p *testPage) listTexts(selector string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

// getFieldError returns the inline error of the named field.
func (p *testPage) getFieldError(name string) string {
	return p.getText("#" + name + "-error")
}
