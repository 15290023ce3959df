package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// StageSignal is something a customer says that shows how far a sale has come.
type StageSignal string

// The stage signals.
const (
	StageSignalPrice       StageSignal = "price"
	StageSignalQuote       StageSignal = "quote"
	StageSignalNegotiation StageSignal = "negotiation"
)

// Stage is a column of the pipeline.
type Stage struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	DefaultKey     *string
	// Signal makes the AI propose this stage. Unlike DefaultKey, it survives a rename.
	Signal   *StageSignal
	Position int
	Removed  bool
}

// ToAPI converts the row to its API form.
func (s Stage) ToAPI() api.Stage {
	return api.Stage{ID: s.ID, OrgID: s.OrganizationID, Name: s.Name, Order: s.Position, DefaultKey: s.DefaultKey}
}

// NewDefaultStages returns the pipeline of a new organization.
func NewDefaultStages(organizationID uuid.UUID) []Stage {
	stages := []Stage{
		{Name: "New", DefaultKey: new("new")},
		{Name: "Qualified", DefaultKey: new("qualified"), Signal: new(StageSignalPrice)},
		{Name: "Proposal", DefaultKey: new("proposal"), Signal: new(StageSignalQuote)},
		{Name: "Negotiation", DefaultKey: new("negotiation"), Signal: new(StageSignalNegotiation)},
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

// CRMChange is a change that the AI made to a contact or a deal. Its ID is also its timeline item's.
type CRMChange struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ConversationID uuid.UUID
	// SourceMessageID is the customer message that caused the change.
	SourceMessageID uuid.UUID
	Type            api.CRMChangeType
	Field           *api.ContactField
	// Value is the field's value, the deal's title or the stage's name.
	Value       string
	DealID      *uuid.UUID
	Amount      *api.Money `gorm:"serializer:json"`
	FromStageID *uuid.UUID
	ToStageID   *uuid.UUID
	Undone      bool
	CreatedAt   time.Time
}

// ToAPI converts the row to its API form.
func (c CRMChange) ToAPI() api.CRMChange {
	return api.CRMChange{ID: c.ID, Type: c.Type, Field: c.Field, Value: c.Value, DealID: c.DealID, Amount: c.Amount, Undone: c.Undone}
}
