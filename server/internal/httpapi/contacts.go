package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListContacts(ctx context.Context, request api.ListContactsRequestObject) (api.ListContactsResponseObject, error) {
	list, err := h.CRM.ListContacts(ctx, getActor(ctx), request.Params)
	return api.ListContacts200JSONResponse(list), err
}

func (h *Handlers) CreateContact(ctx context.Context, request api.CreateContactRequestObject) (api.CreateContactResponseObject, error) {
	contact, err := h.CRM.CreateContact(ctx, getActor(ctx), *request.Body)
	return api.CreateContact201JSONResponse(contact), err
}

func (h *Handlers) ImportContacts(ctx context.Context, request api.ImportContactsRequestObject) (api.ImportContactsResponseObject, error) {
	_, content, err := readUpload(request.Body, maxImportBytes)
	if err != nil {
		return nil, err
	}
	result, err := h.CRM.ImportContacts(ctx, getActor(ctx), content)
	return api.ImportContacts200JSONResponse(result), err
}

func (h *Handlers) ExportContacts(ctx context.Context, _ api.ExportContactsRequestObject) (api.ExportContactsResponseObject, error) {
	download, err := h.CRM.ExportContacts(ctx, getActor(ctx))
	return api.ExportContacts200JSONResponse(download), err
}

func (h *Handlers) GetContact(ctx context.Context, request api.GetContactRequestObject) (api.GetContactResponseObject, error) {
	contact, err := h.CRM.GetContact(ctx, getActor(ctx), request.ID)
	return api.GetContact200JSONResponse(contact), err
}

func (h *Handlers) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	contact, err := h.CRM.UpdateContact(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateContact200JSONResponse(contact), err
}

func (h *Handlers) EraseContact(ctx context.Context, request api.EraseContactRequestObject) (api.EraseContactResponseObject, error) {
	return api.EraseContact204Response{}, h.CRM.EraseContact(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) ListDuplicateContacts(ctx context.Context, request api.ListDuplicateContactsRequestObject) (api.ListDuplicateContactsResponseObject, error) {
	list, err := h.CRM.ListDuplicateContacts(ctx, getActor(ctx), request.ID)
	return api.ListDuplicateContacts200JSONResponse(list), err
}

func (h *Handlers) MergeContacts(ctx context.Context, request api.MergeContactsRequestObject) (api.MergeContactsResponseObject, error) {
	contact, err := h.CRM.MergeContacts(ctx, getActor(ctx), request.ID, request.Body.DuplicateID)
	return api.MergeContacts200JSONResponse(contact), err
}

func (h *Handlers) UndoContactField(ctx context.Context, request api.UndoContactFieldRequestObject) (api.UndoContactFieldResponseObject, error) {
	contact, err := h.CRM.UndoContactField(ctx, getActor(ctx), request.ID, request.Body.Field)
	return api.UndoContactField200JSONResponse(contact), err
}

func (h *Handlers) UndoCRMChange(ctx context.Context, request api.UndoCRMChangeRequestObject) (api.UndoCRMChangeResponseObject, error) {
	return api.UndoCRMChange204Response{}, h.CRM.UndoChange(ctx, getActor(ctx), request.ID)
}
