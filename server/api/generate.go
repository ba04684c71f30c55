// Package api holds the OpenAPI contract of the phone's HTTP API and the Go types and chi server interface that are
// generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
