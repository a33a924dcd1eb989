package inputtest_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"hoverspot/api"
	"hoverspot/internal/testenv"
)

const multipartType = "multipart/form-data"

type operation struct {
	*openapi3.Operation
	method, path string
}

// request holds the inputs of one call. A rawBody is sent unchanged, and any other body in the format of the operation.
type request struct {
	client     testenv.Client
	parameters object
	body       any
}

type rawBody struct {
	contentType, content string
}

var malformedBodies = []any{
	rawBody{"application/json", ""},
	rawBody{"application/json", `{"name":`},
	rawBody{"application/json", "{}{}"},
	rawBody{"application/json", "\xff\x00"},
	rawBody{"application/json", strings.Repeat("[", 100_000)},
	rawBody{"application/json", strings.Repeat(" ", 1<<20) + "{}"},
	rawBody{multipartType + "; boundary=part", "--part\r\n\r\n" + strings.Repeat("a", 11<<20) + "\r\n--part--"},
	rawBody{"application/x-www-form-urlencoded", "name=a"},
	rawBody{"text/plain;;", "{}"},
	rawBody{multipartType, "--part--"},
	rawBody{multipartType + "; boundary=part", "--part\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\ntruncated"},
}

// listOperations returns the operations of the contract that have a parameter or a body.
func listOperations(t *testing.T) (operations []operation) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			if len(declared.Parameters) > 0 || declared.RequestBody != nil {
				operations = append(operations, operation{Operation: declared, method: method, path: path})
			}
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return strings.Compare(first.OperationID, second.OperationID) })
	return operations
}

// getBodySchema returns nil for an operation without a body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	return slices.Collect(maps.Values(o.RequestBody.Value.Content))[0].Schema.Value
}

// deriveRequests returns the variants of valid. Their count and order depend on the contract only.
func (o operation) deriveRequests(valid request) (variants []request) {
	for _, parameter := range o.Parameters {
		name := parameter.Value.Name
		values := deriveValues(parameter.Value.Schema.Value, valid.parameters[name])
		if name == "bbox" {
			values = append(values, bboxValues...)
		}
		for _, value := range values {
			variants = append(variants, request{valid.client, replaceProperty(valid.parameters, name, value), valid.body})
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		for _, body := range slices.Concat(malformedBodies, deriveValues(schema, valid.body)) {
			variants = append(variants, request{valid.client, valid.parameters, body})
		}
	}
	return variants
}

func (o operation) send(t *testing.T, sent request) testenv.Response {
	client, path := sent.client.ForSubtest(t), o.buildPath(sent.parameters)
	if o.RequestBody == nil {
		return client.Send(o.method, path, nil)
	}
	body := o.encodeBody(t, sent.body)
	return client.WithHeader("Content-Type", body.contentType).Send(o.method, path, strings.NewReader(body.content))
}

// buildPath omits a query parameter that is nil.
func (o operation) buildPath(parameters object) string {
	path, query := o.path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else if value != nil {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (o operation) encodeBody(t *testing.T, body any) rawBody {
	if raw, isRaw := body.(rawBody); isRaw {
		return raw
	}
	if fields, isObject := body.(object); isObject && o.RequestBody.Value.Content[multipartType] != nil {
		return encodeMultipart(t, fields)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return rawBody{"application/json", string(encoded)}
}

func encodeMultipart(t *testing.T, fields object) rawBody {
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, fmt.Sprint(value)))
	}
	require.NoError(t, writer.Close())
	return rawBody{writer.FormDataContentType(), content.String()}
}
