-- +goose Up
CREATE TABLE saved_replies (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    title text NOT NULL,
    text text NOT NULL,
    attachments jsonb,
    created_by uuid NOT NULL REFERENCES users
);
CREATE INDEX saved_replies_organization ON saved_replies (organization_id);

CREATE TABLE devices (
    token text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX devices_session ON devices (session_id);

-- One row serves all recipients, so a message costs one insert whatever the size of the team.
-- A row holds no text: that is read from the message, so an edit or a deletion leaves no copy.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    kind text NOT NULL,
    conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
    message_id uuid,
    channel_id uuid,
    recipient_ids uuid[] NOT NULL,
    acknowledged_ids uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_recent ON notifications (organization_id, created_at, id);
CREATE INDEX notifications_conversation ON notifications (conversation_id);

-- How far a user's unacknowledged notifications have been forwarded by mail or Telegram.
CREATE TABLE forwarding_cursors (
    user_id uuid PRIMARY KEY REFERENCES users,
    forwarded_through timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE TABLE telegram_links (
    user_id uuid PRIMARY KEY REFERENCES users,
    token_hash text NOT NULL UNIQUE,
    channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- When managers were last told that a conversation's customer waits.
CREATE TABLE escalations (
    conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE,
    escalated_at timestamptz NOT NULL
);

CREATE INDEX conversations_returnable ON conversations (organization_id, last_message_at)
    WHERE mode = 'human' AND NOT taken_over;
