package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"hoverspot/internal/apperror"
	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
	"hoverspot/internal/ratelimit"
)

const (
	privateCacheControl = "private, no-store"
	// The lifetime is short because a reviewer can unpublish the spot.
	publicCacheControl = "public, max-age=3600"
)

func (h *handler) UploadMedia(ctx context.Context, request openapi.UploadMediaRequestObject) (openapi.UploadMediaResponseObject, error) {
	ownerID := getUserID(ctx)
	if err := h.limiter.Consume(ctx, ratelimit.UploadsPerUser, ownerID.String()); err != nil {
		return nil, err
	}
	upload, err := readUpload(request.Body, ownerID)
	if err != nil {
		return nil, err
	}
	stored, err := h.mediaStore.Save(ctx, upload, h.Now())
	if err != nil {
		return nil, err
	}
	response := openapi.UploadMedia201JSONResponse{
		ID: stored.ID, URL: *buildMediaURL(&stored.ID), ContentType: stored.ContentType, Width: stored.Width, Height: stored.Height,
	}
	if stored.HasThumbnail() {
		response.ThumbnailURL = new(response.URL + "?size=" + string(media.Thumbnail))
	}
	return response, nil
}

func readUpload(reader *multipart.Reader, ownerID uuid.UUID) (media.Upload, error) {
	parts, err := readParts(reader)
	if err != nil {
		return media.Upload{}, err
	}
	// The validator decodes a part by its Content-Type, so it may have seen another value than these bytes.
	if !openapi.MediaPurpose(parts["purpose"]).Valid() {
		return media.Upload{}, apperror.NewInvalidField("purpose", "must be spot_photo, drone_photo or licence_scan")
	}
	upload := media.Upload{ID: uuid.New(), OwnerID: ownerID, Purpose: media.Purpose(parts["purpose"]), Data: parts["file"]}
	if id, hasID := parts["id"]; hasID {
		if upload.ID, err = uuid.ParseBytes(id); err != nil {
			return media.Upload{}, apperror.NewInvalidField("id", "must be a UUID")
		}
	}
	return upload, nil
}

func readParts(reader *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err == nil {
			parts[part.FormName()], err = io.ReadAll(part)
		}
		if err != nil {
			return nil, apperror.NewInvalidField("body", "is not valid multipart/form-data")
		}
	}
}

func (h *handler) DownloadMedia(ctx context.Context, request openapi.DownloadMediaRequestObject) (openapi.DownloadMediaResponseObject, error) {
	size := media.Full
	if request.Params.Size != nil {
		size = media.Size(*request.Params.Size)
	}
	download, err := h.mediaStore.Open(ctx, request.ID, size, getOptionalUser(ctx))
	if err != nil {
		return nil, err
	}
	info, err := download.File.Stat()
	if err != nil {
		return nil, errors.Join(fmt.Errorf("read size of media %s: %w", request.ID, err), download.File.Close())
	}
	cacheControl := privateCacheControl
	if download.IsPublic {
		cacheControl = publicCacheControl
	}
	// The generated response closes Body.
	return openapi.DownloadMedia200AsteriskResponse{
		Body: download.File, ContentType: download.ContentType, ContentLength: info.Size(),
		Headers: openapi.DownloadMedia200ResponseHeaders{CacheControl: &cacheControl},
	}, nil
}

func (h *handler) DeleteMedia(ctx context.Context, request openapi.DeleteMediaRequestObject) (openapi.DeleteMediaResponseObject, error) {
	return openapi.DeleteMedia204Response{}, media.Delete(h.DB.WithContext(ctx), getUserID(ctx), request.ID)
}

func buildMediaURL(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(uploadPath + "/" + id.String())
}
