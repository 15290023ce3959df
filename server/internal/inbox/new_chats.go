package inbox

import (
	"slices"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// createConversations starts a Change for the first message of each customer in one channel's batch who
// has neither an identity nor a contact, and returns those messages. lockThread serves every other case.
func (t *transaction) createConversations(batch []*ingestion) ([]*ingestion, error) {
	firstMessages, err := t.lockNewCustomers(batch)
	if len(firstMessages) == 0 || err != nil {
		return nil, err
	}
	contacts := api.ToArray(firstMessages, func(received *ingestion) *model.Contact { return t.newContact(received.inbound.Customer) })
	if err := t.insertContacts(contacts...); err != nil {
		return nil, err
	}
	var conversations []*model.Conversation
	var identities []*model.Identity
	for index, received := range firstMessages {
		conversation := t.service.newConversation(received.source, contacts[index], received.inbound.Customer, received.inbound.SentAt)
		received.change = t.startChange(conversation)
		conversations, identities = append(conversations, conversation), append(identities, buildIdentities(conversation, received.inbound.Customer)...)
	}
	t.QueueStatement(database.BuildInsert(conversations))
	t.QueueStatement(database.BuildInsert(identities))
	return firstMessages, nil
}

// lockNewCustomers takes the locks of lockIdentity, but leaves out a customer for whose lock it would have to wait.
func (t *transaction) lockNewCustomers(batch []*ingestion) ([]*ingestion, error) {
	if len(batch) == 0 {
		return nil, nil
	}
	var identifiers []string
	for _, received := range batch {
		identifiers = append(identifiers, listIdentifiers(received.inbound.Customer)...)
	}
	var isLockAcquired, isStored []bool
	t.QueueStatement(database.BuildKeyLockAttempts(api.ToArray(identifiers, t.buildIdentityLockKey)...)).
		QueryRow(func(row pgx.Row) error { return row.Scan(&isLockAcquired) })
	t.QueueStatement(gorm.Expr(`
		SELECT ARRAY (
			SELECT EXISTS (SELECT FROM identities WHERE channel_id = ? AND external_id = identifier OFFSET 0)
				OR EXISTS (SELECT FROM contacts WHERE organization_id = ? AND phone = identifier AND phone <> '' OFFSET 0)
			FROM unnest(?) AS identifier
		)`, batch[0].source.ID, t.organizationID, database.BuildTextArray(identifiers))).
		QueryRow(func(row pgx.Row) error { return row.Scan(&isStored) })
	if err := t.Flush(); err != nil {
		return nil, err
	}

	isUnavailable := map[string]bool{}
	for index, identifier := range identifiers {
		isUnavailable[identifier] = isStored[index] || !isLockAcquired[index]
	}
	var firstMessages []*ingestion
	for _, received := range batch {
		customerIdentifiers := listIdentifiers(received.inbound.Customer)
		if !slices.ContainsFunc(customerIdentifiers, func(identifier string) bool { return isUnavailable[identifier] }) {
			firstMessages = append(firstMessages, received)
		}
		for _, identifier := range customerIdentifiers {
			isUnavailable[identifier] = true
		}
	}
	return firstMessages, nil
}
