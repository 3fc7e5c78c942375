// Package openapi holds the types and the handler interface that are generated from openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml -o openapi.gen.go ../../openapi.yaml
