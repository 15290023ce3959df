package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Stage is a column of the pipeline.
type Stage struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	DefaultKey     *string
	Position       int
	Removed        bool
}

// ToAPI converts the row to its API form.
func (s Stage) ToAPI() api.Stage {
	return api.Stage{ID: s.ID, OrgID: s.OrganizationID, Name: s.Name, Order: s.Position, DefaultKey: s.DefaultKey}
}

// NewDefaultStages returns the pipeline of a new organization.
func NewDefaultStages(organizationID uuid.UUID) []Stage {
	stages := []Stage{
		{Name: "New", DefaultKey: new("new")},
		{Name: "Qualified", DefaultKey: new("qualified")},
		{Name: "Proposal", DefaultKey: new("proposal")},
		{Name: "Negotiation", DefaultKey: new("negotiation")},
	}
	for index := range stages {
		stages[index].ID = NewID()
		stages[index].OrganizationID = organizationID
		stages[index].Position = index
	}
	return stages
}

// Deal is a sales opportunity.
type Deal struct {
	ID                uuid.UUID
	OrganizationID    uuid.UUID
	ContactID         uuid.UUID
	ConversationID    *uuid.UUID
	Title             string
	ValueMinor        int64
	Currency          string
	StageID           uuid.UUID
	Outcome           api.DealOutcome
	SourceChannelType *api.ChannelType
	AdID              *uuid.UUID
	CreditedUserID    *uuid.UUID
	FromChatChangeID  *uuid.UUID
	SuggestedStageID  *uuid.UUID
	StageSetByUser    bool
	ValueSetByUser    bool
	ClosedAt          *time.Time
	StageChangedAt    time.Time
	CreatedAt         time.Time
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
}

// StageEvent is an entry of a deal's history.
type StageEvent struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	DealID         uuid.UUID
	Kind           api.StageEventKind
	FromStageID    *uuid.UUID
	ToStageID      uuid.UUID
	Author         api.ChangeAuthor
	UserID         *uuid.UUID
	At             time.Time
}
