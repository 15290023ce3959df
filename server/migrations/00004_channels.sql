-- +goose Up
-- Across organizations too: two pollers of one bot, or two owners of one webhook, take each other's messages.
CREATE UNIQUE INDEX channels_account ON channels (type, external_account_id)
    WHERE status <> 'disconnected' AND external_account_id <> '';
CREATE INDEX channels_connected ON channels (type, credentials_updated_at) WHERE status = 'connected';
CREATE INDEX channels_failed ON channels (last_error) WHERE last_error IS NOT NULL;
