TOOL := go tool -modfile=tools/go.mod
BENCHMARK ?= .

.PHONY: build test benchmark lint format generate

build:
	CGO_ENABLED=0 go build -trimpath -o build/hullkeep ./cmd/hullkeep

test:
	go test -race ./...

benchmark:
	go test ./benchmarks -bench $(BENCHMARK) -benchtime 1x

lint:
	$(TOOL) golangci-lint run
	go mod tidy -diff
	go -C tools mod tidy -diff
	$(TOOL) oapi-codegen -config internal/openapi/oapi-codegen.yaml openapi.yaml | diff -u internal/openapi/openapi.gen.go -

format:
	$(TOOL) golangci-lint fmt

generate:
	go generate ./...
