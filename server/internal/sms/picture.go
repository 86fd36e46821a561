package sms

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	_ "golang.org/x/image/webp" // Registers the one accepted picture format that imaging does not.

	"ringwell/internal/sms/mm4"
)

const (
	// maxPicturePixels bounds the memory of decoding. The app sends at most 2048 by 2048.
	maxPicturePixels  = 50_000_000
	maxLongEdgePixels = 1600
	minLongEdgePixels = 160
	jpegQuality       = 80
)

var errPictureTooLarge = errors.New("picture cannot be reduced to MM4_MAX_PICTURE_BYTES")

// loadPicture returns the file unchanged if carriers accept it, and otherwise as a smaller JPEG.
// The attachment has a neutral name, since the original may be internal to the team.
func (s *Service) loadPicture(ctx context.Context, fileID uuid.UUID) (picture mm4.Attachment, err error) {
	file, blob, err := s.Files.OpenContent(ctx, fileID)
	if err != nil {
		return mm4.Attachment{}, err
	}
	defer func() { err = errors.Join(err, blob.Close()) }()

	extension, isAccepted := map[string]string{"image/jpeg": ".jpg", "image/png": ".png", "image/gif": ".gif"}[file.ContentType]
	if isAccepted && file.SizeBytes <= s.MaxPictureBytes {
		content, err := io.ReadAll(blob)
		return mm4.Attachment{Name: "picture" + extension, ContentType: file.ContentType, Content: content}, err
	}
	if file.Width*file.Height > maxPicturePixels {
		return mm4.Attachment{}, fmt.Errorf("%w: it has more than %d pixels", errPictureTooLarge, maxPicturePixels)
	}
	content, err := reducePicture(blob, s.MaxPictureBytes)
	return mm4.Attachment{Name: "picture.jpg", ContentType: "image/jpeg", Content: content}, err
}

// reducePicture returns an upright JPEG of at most maxBytes, with white in place of transparency.
func reducePicture(source io.Reader, maxBytes int64) ([]byte, error) {
	original, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("decode picture: %w", err)
	}
	for longEdge := maxLongEdgePixels; longEdge >= minLongEdgePixels; longEdge = longEdge * 3 / 4 {
		scaled := imaging.Fit(original, longEdge, longEdge, imaging.Linear)
		opaque := imaging.Overlay(imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White), scaled, image.Point{}, 1)
		var encoded bytes.Buffer
		if err := imaging.Encode(&encoded, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, fmt.Errorf("encode picture: %w", err)
		}
		if int64(encoded.Len()) <= maxBytes {
			return encoded.Bytes(), nil
		}
	}
	return nil, errPictureTooLarge
}
