package httpapi

import (
	"context"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"hoverspot/internal/licence"
	"hoverspot/internal/openapi"
	"hoverspot/internal/recordsync"
)

func (h *handler) ListLicences(ctx context.Context, _ openapi.ListLicencesRequestObject) (openapi.ListLicencesResponseObject, error) {
	licences, err := licence.Licences.List(h.DB.WithContext(ctx), getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListLicences200JSONResponse{Items: convertAll(licences, convertLicence)}, nil
}

func (h *handler) GetLicence(ctx context.Context, request openapi.GetLicenceRequestObject) (openapi.GetLicenceResponseObject, error) {
	stored, err := licence.Licences.Get(h.DB.WithContext(ctx), getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetLicence200JSONResponse(convertLicence(stored)), nil
}

func (h *handler) PutLicence(ctx context.Context, request openapi.PutLicenceRequestObject) (openapi.PutLicenceResponseObject, error) {
	body := request.Body
	content := licence.Content{
		Type: string(body.Type), Authority: body.Authority, Number: body.Number, IssuedOn: body.IssuedOn.Time, FileID: body.FileID,
	}
	if body.ExpiresOn != nil {
		content.ExpiresOn = &body.ExpiresOn.Time
	}
	result, err := licence.Put(h.DB.WithContext(ctx), recordsync.Edit[licence.Content]{
		ID: request.ID, OwnerID: getUserID(ctx), UpdatedAt: body.UpdatedAt, BaseVersion: body.BaseVersion, Content: content,
	}, h.Now())
	if err != nil {
		return nil, err
	}
	response := convertLicence(result.Record)
	response.Superseded = &result.Superseded
	return openapi.PutLicence200JSONResponse(response), nil
}

func (h *handler) DeleteLicence(ctx context.Context, request openapi.DeleteLicenceRequestObject) (openapi.DeleteLicenceResponseObject, error) {
	_, err := licence.Licences.Delete(h.DB.WithContext(ctx), getUserID(ctx), request.ID)
	return openapi.DeleteLicence204Response{}, err
}

func convertLicence(stored licence.Licence) openapi.Licence {
	content := stored.Content
	converted := openapi.Licence{
		ID:              stored.ID,
		Type:            openapi.LicenceType(content.Type),
		Authority:       content.Authority,
		Number:          content.Number,
		IssuedOn:        openapitypes.Date{Time: content.IssuedOn},
		FileID:          content.FileID,
		FileURL:         buildMediaURL(content.FileID),
		FileContentType: content.FileContentType,
		Version:         stored.Version,
		CreatedAt:       stored.CreatedAt,
		UpdatedAt:       stored.UpdatedAt,
	}
	if content.ExpiresOn != nil {
		converted.ExpiresOn = &openapitypes.Date{Time: *content.ExpiresOn}
	}
	return converted
}
