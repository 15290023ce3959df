package httpapi

import (
	"cmp"
	"context"

	"karwan/api"
	"karwan/internal/organization"
)

func (h *Handlers) GetOrganization(ctx context.Context, _ api.GetOrganizationRequestObject) (api.GetOrganizationResponseObject, error) {
	settings, err := h.Organizations.GetOrganization(ctx, getActor(ctx))
	return api.GetOrganization200JSONResponse(settings), err
}

func (h *Handlers) UpdateOrganization(ctx context.Context, request api.UpdateOrganizationRequestObject) (api.UpdateOrganizationResponseObject, error) {
	settings, err := h.Organizations.UpdateOrganization(ctx, getActor(ctx), *request.Body)
	return api.UpdateOrganization200JSONResponse(settings), err
}

func (h *Handlers) ListCurrencies(context.Context, api.ListCurrenciesRequestObject) (api.ListCurrenciesResponseObject, error) {
	return api.ListCurrencies200JSONResponse(organization.ListCurrencies()), nil
}

func (h *Handlers) ListCountries(ctx context.Context, request api.ListCountriesRequestObject) (api.ListCountriesResponseObject, error) {
	locale := cmp.Or(api.ToValue(request.Params.Locale), getActor(ctx).Locale)
	return api.ListCountries200JSONResponse(organization.ListCountries(locale)), nil
}
