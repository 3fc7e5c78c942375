// Package schema validates JSON objects against the schemas of openapi.yaml.
package schema

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"hullkeep/server"
)

const maxNestingDepth = 32

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// Validator holds the component schemas of the OpenAPI document.
type Validator struct {
	schemas openapi3.Schemas
}

// NewValidator loads the embedded OpenAPI document.
func NewValidator() (*Validator, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate OpenAPI document: %w", err)
	}
	return &Validator{schemas: document.Components.Schemas}, nil
}

// ParseObject returns the fields of the JSON object in data if it matches the schema named schemaName.
func (v *Validator) ParseObject(schemaName string, data []byte) (map[string]any, error) {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return nil, fmt.Errorf("parse %s: %w", schemaName, err)
	}
	fields, isObject := value.(map[string]any)
	if !isObject {
		return nil, fmt.Errorf("%s must be an object", schemaName)
	}
	if err := checkStorable(fields, 0); err != nil {
		return nil, fmt.Errorf("%s: %w", schemaName, err)
	}
	err := v.schemas[schemaName].Value.VisitJSON(fields)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return nil, fmt.Errorf("%s/%s: %s", schemaName, strings.Join(schemaErr.JSONPointer(), "/"), schemaErr.Reason)
	}
	return fields, err
}

// checkStorable refuses valid JSON that PostgreSQL cannot process: NUL characters and deep nesting.
func checkStorable(value any, depth int) error {
	if depth > maxNestingDepth {
		return fmt.Errorf("nesting is deeper than %d levels", maxNestingDepth)
	}
	switch value := value.(type) {
	case string:
		return checkText(value)
	case []any:
		for _, element := range value {
			if err := checkStorable(element, depth+1); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, field := range value {
			if err := errors.Join(checkText(name), checkStorable(field, depth+1)); err != nil {
				return err
			}
		}
	}
	return nil
}

func checkText(text string) error {
	if strings.ContainsRune(text, 0) {
		return errors.New("a string contains a NUL character")
	}
	return nil
}
