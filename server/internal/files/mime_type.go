package files

import (
	"bufio"
	"errors"
	"fmt"
	"io"

	"github.com/gabriel-vasile/mimetype"
)

const sniffLengthBytes = 3072

var storedTypeByDetectedType = map[string]string{
	"application/pdf": "application/pdf",
	"image/jpeg":      "image/jpeg",
	"image/png":       "image/png",
	"image/heic":      "image/heic",
	// Phone cameras also write HEIC under these container brands.
	"image/heic-sequence": "image/heic",
	"image/heif":          "image/heic",
	"image/heif-sequence": "image/heic",
}

// detectMimeType inspects the start of content without consuming it.
func detectMimeType(content *bufio.Reader) (string, error) {
	header, err := content.Peek(sniffLengthBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", fmt.Errorf("read file header: %w", err)
	}
	if len(header) == 0 {
		return "", fmt.Errorf("%w: the file is empty", ErrUnsupportedType)
	}
	detected := mimetype.Detect(header)
	for candidate := detected; candidate != nil; candidate = candidate.Parent() {
		if storedType, ok := storedTypeByDetectedType[candidate.String()]; ok {
			return storedType, nil
		}
	}
	return "", fmt.Errorf("%w: detected %s", ErrUnsupportedType, detected)
}
