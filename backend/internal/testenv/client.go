package testenv

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"hoverspot/api"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
)

// Client sends requests to a test server and validates every response against the OpenAPI document.
type Client struct {
	URL string

	t          testing.TB
	httpClient *http.Client
	headers    map[string]string
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// WithHeader returns a client that also sends the header.
func (c Client) WithHeader(name, value string) Client {
	headers := map[string]string{}
	maps.Copy(headers, c.headers)
	headers[name] = value
	c.headers = headers
	return c
}

// ForSubtest returns a client that reports failures to t.
func (c Client) ForSubtest(t testing.TB) Client {
	c.t = t
	return c
}

// WithToken returns a client that sends the session token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Send sends a request. An io.Reader body is sent unchanged, and any other body except nil as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send that returns a connection error instead of failing the test.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	c.t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, reader)
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	received, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	content, err := io.ReadAll(received.Body)
	if err := errors.Join(err, received.Body.Close()); err != nil {
		return Response{}, err
	}

	response := Response{Status: received.StatusCode, Header: received.Header, Body: content, t: c.t}
	response.validate(request)
	return response, nil
}

// RequireStatus fails the test unless the response has the status.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with the status and the code.
func (r Response) RequireError(expectedStatus int, expectedCode apperror.Code) openapi.ErrorResponse {
	r.t.Helper()
	body := Decode[openapi.ErrorResponse](r.RequireStatus(expectedStatus))
	require.Equal(r.t, string(expectedCode), string(body.Code), body.Message)
	return body
}

// Decode parses the JSON body of response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "response body: %s", response.Body)
	return body
}

// GetJSON sends a GET request, requires status 200 and parses the body.
func GetJSON[Body any](client Client, path string) Body {
	client.t.Helper()
	return Decode[Body](client.Get(path).RequireStatus(http.StatusOK))
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (r Response) validate(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		require.True(r.t, request.Method == http.MethodOptions || r.Status >= http.StatusBadRequest,
			"%s %s is not in the contract but returned %d", request.Method, request.URL.Path, r.Status)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			// The validator has no decoders for images and PDF files.
			ExcludeResponseBody: route.Operation.OperationID == "downloadMedia" && r.Status == http.StatusOK,
		},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}
