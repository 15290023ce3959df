-- +goose Up
CREATE INDEX contacts_opted_out ON contacts (organization_id) INCLUDE (phone, email) WHERE opted_out;

CREATE TABLE campaigns (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    client_id uuid,
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    channel_id uuid NOT NULL REFERENCES channels,
    channel_type text NOT NULL,
    state text NOT NULL CHECK (state IN ('scheduled', 'sending', 'completed', 'cancelled')),
    audience jsonb NOT NULL,
    content jsonb NOT NULL,
    scheduled_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, client_id)
);
CREATE INDEX campaigns_recent ON campaigns (organization_id, created_at, id);
CREATE INDEX campaigns_scheduled ON campaigns (organization_id, scheduled_at);
CREATE INDEX campaigns_unfinished ON campaigns (channel_id, scheduled_at) WHERE state IN ('scheduled', 'sending');

-- A row outlives its contact, so that erasing a contact keeps the campaign's counts. After a merge,
-- one contact can have two rows in a campaign.
CREATE TABLE campaign_recipients (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    campaign_id uuid NOT NULL REFERENCES campaigns,
    contact_id uuid REFERENCES contacts ON DELETE SET NULL,
    conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
    message_id uuid REFERENCES messages ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('pending', 'queued', 'sent', 'failed', 'skipped')),
    queued_at timestamptz,
    replied_at timestamptz
);
CREATE INDEX campaign_recipients_status ON campaign_recipients (campaign_id, status, id) INCLUDE (replied_at);
CREATE INDEX campaign_recipients_replied ON campaign_recipients (campaign_id) WHERE replied_at IS NOT NULL;
CREATE INDEX campaign_recipients_contact ON campaign_recipients (contact_id);
CREATE INDEX campaign_recipients_conversation ON campaign_recipients (conversation_id) WHERE conversation_id IS NOT NULL;
CREATE INDEX campaign_recipients_message ON campaign_recipients (message_id) WHERE message_id IS NOT NULL;

-- A send, a receipt, a bounce and a retry each change a message's status, some of them days later.
-- The trigger keeps the recipient's status equal to it in the same transaction.
-- +goose StatementBegin
CREATE FUNCTION copy_campaign_message_status() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    recipient_status text := CASE WHEN NEW.status IN ('queued', 'failed') THEN NEW.status ELSE 'sent' END;
BEGIN
    UPDATE campaign_recipients SET status = recipient_status WHERE message_id = NEW.id AND status <> recipient_status;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER messages_campaign_status AFTER UPDATE OF status ON messages FOR EACH ROW
    WHEN (NEW.origin = 'campaign' AND NEW.status <> OLD.status) EXECUTE FUNCTION copy_campaign_message_status();
