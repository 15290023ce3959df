package assistant

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/knowledge"
)

// linkedAdConfidence is high because a manager chose the entry for exactly this kind of question.
const linkedAdConfidence = 0.99

// BuiltinModel replies with the stored answer of the best knowledge entry.
type BuiltinModel struct {
	GetBase func(ctx context.Context, organizationID uuid.UUID) (*knowledge.Base, error)
}

// GenerateReply implements ReplyModel.
func (m BuiltinModel) GenerateReply(ctx context.Context, question Question) (Reply, error) {
	reply, _, err := m.findReply(ctx, question)
	return reply, err
}

// findReply also returns the best entries, starting with that of the reply.
func (m BuiltinModel) findReply(ctx context.Context, question Question) (Reply, []*knowledge.Entry, error) {
	base, err := m.GetBase(ctx, question.OrganizationID)
	if err != nil {
		return Reply{}, nil, err
	}
	if entry := base.FindEntry(question.getAdEntryID()); entry != nil {
		return buildEntryReply(question, entry, linkedAdConfidence, ""), []*knowledge.Entry{entry}, nil
	}
	match := base.Matcher.Match(question.Text)
	if match.HoldReason == api.HoldReasonNoMatch {
		return Reply{}, nil, nil
	}
	entries := api.ToArray(match.EntryIndexes, func(index int) *knowledge.Entry { return &base.Entries[index] })
	return buildEntryReply(question, entries[0], match.Confidence, match.HoldReason), entries, nil
}

func buildEntryReply(question Question, entry *knowledge.Entry, confidence float64, holdReason api.HoldReason) Reply {
	text, isSafe := entry.ChooseAnswer(question.Language)
	// A weak match is held anyway, and its language would be a misleading reason.
	if !isSafe && knowledge.ReachesThreshold(confidence, knowledge.MinThreshold) {
		holdReason = cmp.Or(holdReason, api.HoldReasonLanguage)
	}
	return Reply{Text: text, Confidence: confidence, Entry: entry, HoldReason: holdReason}
}
