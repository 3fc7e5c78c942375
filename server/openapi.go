// Package server embeds the OpenAPI document that defines the Hullkeep API.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
