package files

import (
	"errors"
	"fmt"
	"image"
	_ "image/gif"  // Registers the format for image.DecodeConfig.
	_ "image/jpeg" // Registers the format for image.DecodeConfig.
	_ "image/png"  // Registers the format for image.DecodeConfig.
	"io"

	"github.com/bep/imagemeta"
	"github.com/gabriel-vasile/mimetype"
	_ "golang.org/x/image/webp" // Registers the format for image.DecodeConfig.
)

const (
	// maxHeaderBytes bounds what is parsed of a file to find its dimensions and orientation.
	maxHeaderBytes = 4 << 20
	// firstTransposedOrientation is the lowest EXIF orientation that swaps width and height.
	firstTransposedOrientation = 5
)

// inspectContent sets the type and dimensions of file from its stored bytes.
func (s *Service) inspectContent(file *File) (err error) {
	blob, err := s.blobs.Open(file.ID)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, blob.Close()) }()
	contentType, err := mimetype.DetectReader(blob)
	if err != nil {
		return fmt.Errorf("detect type of file %s: %w", file.ID, err)
	}
	file.ContentType = contentType.String()
	file.Width, file.Height = getImageSize(blob)
	return nil
}

// getImageSize returns the displayed size of content, or zeros when it is not a picture in a registered format.
func getImageSize(content io.ReaderAt) (width, height int) {
	config, format, err := image.DecodeConfig(io.NewSectionReader(content, 0, maxHeaderBytes))
	if err != nil {
		return 0, 0
	}
	if format == "jpeg" && getJPEGOrientation(content) >= firstTransposedOrientation {
		return config.Height, config.Width
	}
	return config.Width, config.Height
}

// getJPEGOrientation returns the EXIF orientation of content, from 1 to 8. It is 1 when the tag is absent or unreadable.
func getJPEGOrientation(content io.ReaderAt) int {
	orientation := 1
	_, err := imagemeta.Decode(imagemeta.Options{
		R:               io.NewSectionReader(content, 0, maxHeaderBytes),
		ImageFormat:     imagemeta.JPEG,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, isShort := tag.Value.(uint16); isShort && value >= 1 && value <= 8 {
				orientation = int(value)
			}
			return imagemeta.ErrStopWalking
		},
	})
	if err != nil {
		return 1
	}
	return orientation
}
