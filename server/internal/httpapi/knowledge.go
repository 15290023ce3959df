package httpapi

import (
	"context"

	"karwan/api"
	"karwan/internal/knowledge"
)

func (h *Handlers) ListKnowledge(ctx context.Context, request api.ListKnowledgeRequestObject) (api.ListKnowledgeResponseObject, error) {
	list, err := h.Knowledge.ListEntries(ctx, getActor(ctx), request.Params)
	return api.ListKnowledge200JSONResponse(list), err
}

func (h *Handlers) CreateKnowledgeEntry(ctx context.Context, request api.CreateKnowledgeEntryRequestObject) (api.CreateKnowledgeEntryResponseObject, error) {
	entry, err := h.Knowledge.CreateEntry(ctx, getActor(ctx), *request.Body)
	return api.CreateKnowledgeEntry201JSONResponse(entry), err
}

func (h *Handlers) GetKnowledgeEntry(ctx context.Context, request api.GetKnowledgeEntryRequestObject) (api.GetKnowledgeEntryResponseObject, error) {
	entry, err := h.Knowledge.GetEntry(ctx, getActor(ctx), request.ID)
	return api.GetKnowledgeEntry200JSONResponse(entry), err
}

func (h *Handlers) UpdateKnowledgeEntry(ctx context.Context, request api.UpdateKnowledgeEntryRequestObject) (api.UpdateKnowledgeEntryResponseObject, error) {
	entry, err := h.Knowledge.UpdateEntry(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateKnowledgeEntry200JSONResponse(entry), err
}

func (h *Handlers) DeleteKnowledgeEntry(ctx context.Context, request api.DeleteKnowledgeEntryRequestObject) (api.DeleteKnowledgeEntryResponseObject, error) {
	return api.DeleteKnowledgeEntry204Response{}, h.Knowledge.DeleteEntry(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) MatchKnowledge(ctx context.Context, request api.MatchKnowledgeRequestObject) (api.MatchKnowledgeResponseObject, error) {
	match, err := h.Assistant.MatchQuestion(ctx, getActor(ctx), request.Body.Text)
	return api.MatchKnowledge200JSONResponse(match), err
}

func (h *Handlers) GetKnowledgeSummary(ctx context.Context, _ api.GetKnowledgeSummaryRequestObject) (api.GetKnowledgeSummaryResponseObject, error) {
	summary, err := h.Knowledge.GetSummary(ctx, getActor(ctx))
	return api.GetKnowledgeSummary200JSONResponse(summary), err
}

func (h *Handlers) ListUnansweredQuestions(ctx context.Context, _ api.ListUnansweredQuestionsRequestObject) (api.ListUnansweredQuestionsResponseObject, error) {
	list, err := h.Knowledge.ListUnansweredQuestions(ctx, getActor(ctx))
	return api.ListUnansweredQuestions200JSONResponse(list), err
}

func (h *Handlers) DismissUnansweredQuestions(ctx context.Context, request api.DismissUnansweredQuestionsRequestObject) (api.DismissUnansweredQuestionsResponseObject, error) {
	return api.DismissUnansweredQuestions204Response{}, h.Knowledge.DismissUnansweredQuestions(ctx, getActor(ctx), request.Body.Ids)
}

func (h *Handlers) ListLearnedExamples(ctx context.Context, request api.ListLearnedExamplesRequestObject) (api.ListLearnedExamplesResponseObject, error) {
	list, err := h.Knowledge.ListLearnedExamples(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListLearnedExamples200JSONResponse(list), err
}

func (h *Handlers) DeleteLearnedExample(ctx context.Context, request api.DeleteLearnedExampleRequestObject) (api.DeleteLearnedExampleResponseObject, error) {
	return api.DeleteLearnedExample204Response{}, h.Knowledge.DeleteLearnedExample(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) ListAds(ctx context.Context, request api.ListAdsRequestObject) (api.ListAdsResponseObject, error) {
	list, err := h.Knowledge.ListAds(ctx, getActor(ctx), request.Params)
	return api.ListAds200JSONResponse(list), err
}

func (h *Handlers) UpdateAd(ctx context.Context, request api.UpdateAdRequestObject) (api.UpdateAdResponseObject, error) {
	ad, err := h.Knowledge.LinkAd(ctx, getActor(ctx), request.ID, api.ToPointer(request.Body.EntryID))
	return api.UpdateAd200JSONResponse(ad), err
}

func (h *Handlers) ListStarterTopics(ctx context.Context, request api.ListStarterTopicsRequestObject) (api.ListStarterTopicsResponseObject, error) {
	return api.ListStarterTopics200JSONResponse(knowledge.ListStarterTopics(getActor(ctx), request.Params.Locale)), nil
}

func (h *Handlers) ImportKnowledge(ctx context.Context, request api.ImportKnowledgeRequestObject) (api.ImportKnowledgeResponseObject, error) {
	_, content, err := readUpload(request.Body, knowledge.MaxImportBytes)
	if err != nil {
		return nil, err
	}
	result, err := h.Knowledge.ImportEntries(ctx, getActor(ctx), content)
	return api.ImportKnowledge200JSONResponse(result), err
}
