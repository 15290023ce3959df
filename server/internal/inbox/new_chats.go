package inbox

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// createNewChats starts a Change for the first message of each customer in one channel's batch who
// has neither an identity nor a contact, and returns those messages. lockThread serves every other case.
func (t *transaction) createNewChats(batch []*ingestion) ([]*ingestion, error) {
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
	var addresses []string
	for _, received := range batch {
		addresses = append(addresses, listAddresses(received.inbound.Customer)...)
	}
	var isLocked, isStored []bool
	t.QueueStatement(database.BuildKeyLockAttempts(api.ToArray(addresses, t.buildIdentityLockKey)...)).
		QueryRow(func(row pgx.Row) error { return row.Scan(&isLocked) })
	t.QueueStatement(gorm.Expr(`
		SELECT ARRAY (
			SELECT EXISTS (SELECT FROM identities WHERE channel_id = ? AND external_id = address OFFSET 0)
				OR EXISTS (SELECT FROM contacts WHERE organization_id = ? AND phone = address AND phone <> '' OFFSET 0)
			FROM unnest(?) AS address
		)`, batch[0].source.ID, t.organizationID, database.BuildTextArray(addresses))).
		QueryRow(func(row pgx.Row) error { return row.Scan(&isStored) })
	if err := t.Flush(); err != nil {
		return nil, err
	}

	isTaken := map[string]bool{}
	for index, address := range addresses {
		isTaken[address] = isStored[index] || !isLocked[index]
	}
	var firstMessages []*ingestion
	for _, received := range batch {
		isNew := true
		for _, address := range listAddresses(received.inbound.Customer) {
			isNew, isTaken[address] = isNew && !isTaken[address], true
		}
		if isNew {
			firstMessages = append(firstMessages, received)
		}
	}
	return firstMessages, nil
}
