// Package api holds the OpenAPI contract of the phone's HTTP API and the Go types and chi server interface that are
// generated from it.
package api

import _ "embed" // Enables go:embed.

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
