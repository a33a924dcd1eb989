package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"

	"hoverspot/internal/apperror"
)

const (
	// MaxFileBytes is the size that an upload must stay under.
	MaxFileBytes = 10 << 20
	// MaxSidePixels is the longest side of a stored photo.
	MaxSidePixels = 2048
	// ThumbnailSidePixels is the longest side of a thumbnail.
	ThumbnailSidePixels = 480

	// maxPixelCount bounds the memory of decoding, which a small file can otherwise make arbitrarily large.
	maxPixelCount = 25_000_000
	jpegQuality   = 85

	jpegType = "image/jpeg"
	pngType  = "image/png"
	pdfType  = "application/pdf"
)

// content is an upload as it is stored.
type content struct {
	contentType   string
	width, height *int
	bytesBySize   map[Size][]byte
}

// prepareContent detects the type from the bytes, never from the name or the declared type.
func prepareContent(data []byte, purpose Purpose) (content, error) {
	if len(data) >= MaxFileBytes {
		return content{}, apperror.New(apperror.PayloadTooLarge, "file must be smaller than %d MB", MaxFileBytes>>20)
	}
	detectedType := http.DetectContentType(data)
	switch {
	case detectedType == jpegType || detectedType == pngType:
		return reencodePhoto(data)
	case detectedType == pdfType && purpose == LicenceScan:
		return content{contentType: pdfType, bytesBySize: map[Size][]byte{Full: data}}, nil
	default:
		return content{}, apperror.New(apperror.UnsupportedMediaType,
			"file has type %s, expected JPEG or PNG, or PDF for a licence scan", detectedType)
	}
}

// reencodePhoto applies the EXIF orientation and encodes the pixels alone, which removes all metadata.
func reencodePhoto(data []byte) (content, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return content{}, apperror.New(apperror.UnsupportedMediaType, "file has a damaged image header")
	}
	if header.Width > maxPixelCount/header.Height {
		return content{}, apperror.New(apperror.PayloadTooLarge,
			"image has %d by %d pixels, expected at most %d in total", header.Width, header.Height, maxPixelCount)
	}
	photo, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return content{}, apperror.New(apperror.UnsupportedMediaType, "file is a damaged image: %s", err)
	}
	full := imaging.Fit(photo, MaxSidePixels, MaxSidePixels, imaging.CatmullRom)
	thumbnail := imaging.Fit(full, ThumbnailSidePixels, ThumbnailSidePixels, imaging.Linear)
	prepared := content{contentType: jpegType, width: new(full.Rect.Dx()), height: new(full.Rect.Dy()), bytesBySize: map[Size][]byte{}}
	for size, pixels := range map[Size]image.Image{Full: full, Thumbnail: thumbnail} {
		if prepared.bytesBySize[size], err = encodeJPEG(pixels); err != nil {
			return content{}, err
		}
	}
	return prepared, nil
}

// encodeJPEG draws pixels on white, because JPEG has no transparency and would show it as black.
func encodeJPEG(pixels image.Image) ([]byte, error) {
	canvas := image.NewRGBA(pixels.Bounds())
	draw.Draw(canvas, canvas.Rect, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, pixels, canvas.Rect.Min, draw.Over)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
