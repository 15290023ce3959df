-- +goose Up
-- device_jid names a row of whatsmeow_device, which the library's own migrations create.
CREATE TABLE whatsapp_devices (
    channel_id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
    device_jid text NOT NULL
);

CREATE TABLE whatsapp_pairings (
    channel_id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
    attempt_id uuid NOT NULL,
    state text NOT NULL CHECK (state IN ('starting', 'waiting', 'failed')),
    phone text NOT NULL,
    qr_code text NOT NULL,
    pairing_code text NOT NULL,
    error_code text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX whatsapp_pairings_expiry ON whatsapp_pairings (expires_at);

-- A call to WhatsApp on its way to the instance that holds the channel's connection, and back.
CREATE UNLOGGED TABLE whatsapp_commands (
    id uuid PRIMARY KEY,
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    command bytea NOT NULL,
    is_claimed boolean NOT NULL DEFAULT false,
    result bytea,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX whatsapp_commands_unclaimed ON whatsapp_commands (channel_id) WHERE NOT is_claimed;
CREATE INDEX whatsapp_commands_age ON whatsapp_commands (created_at);
