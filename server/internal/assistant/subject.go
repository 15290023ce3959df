package assistant

import (
	"slices"

	"github.com/google/uuid"

	"karwan/internal/language"
)

// lacksSubject reports whether the text is about an ad, a story or a photo and does not name it:
// it points at it ("is this waterproof?") or asks only for an attribute ("price?").
func (q Question) lacksSubject() bool {
	if !q.HasExternalSubject {
		return false
	}
	words := slices.DeleteFunc(language.SplitWords(q.Text), func(word language.Word) bool { return word.HasClass(language.ClassCourtesy) })
	hasReference := slices.ContainsFunc(words, func(word language.Word) bool { return word.HasClass(language.ClassReference) })
	namesSubject := slices.ContainsFunc(words, func(word language.Word) bool {
		return (word.IsContent() || word.Concept == language.ConceptLocation) &&
			!word.HasClass(language.ClassInquiry|language.ClassAttribute|language.ClassNumber)
	})
	return hasReference || (len(words) > 0 && !namesSubject)
}

// getAdEntryID returns the ad's linked entry when the text asks only for the price or a description
// of what the ad shows, and otherwise uuid.Nil.
func (q Question) getAdEntryID() uuid.UUID {
	if q.Ad == nil || q.Ad.EntryID == nil {
		return uuid.Nil
	}
	headline := language.SplitWords(q.Ad.Headline)
	hasInquiry := false
	for _, word := range language.SplitWords(q.Text) {
		isInHeadline := slices.ContainsFunc(headline, func(other language.Word) bool { return other.Stem == word.Stem })
		if word.HasClass(language.ClassInquiry) {
			hasInquiry = true
		} else if word.IsNegation() || word.Concept == language.ConceptLocation || (word.IsContent() && !isInHeadline) {
			return uuid.Nil
		}
	}
	if !hasInquiry {
		return uuid.Nil
	}
	return *q.Ad.EntryID
}

func (q Question) isAnsweredByAd(reply Reply) bool {
	return reply.Entry != nil && reply.Entry.ID == q.getAdEntryID()
}
