// Package openapi holds the types and the server interface that are generated from api/openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config config.yaml ../../api/openapi.yaml
