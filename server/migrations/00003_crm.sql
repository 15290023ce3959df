-- +goose Up
CREATE INDEX contacts_name ON contacts (organization_id, lower(display_name), id);

CREATE TABLE stages (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    default_key text,
    signal text,
    position integer NOT NULL,
    -- A removed stage keeps its row, so that deal history can name it.
    removed boolean NOT NULL
);
CREATE INDEX stages_organization ON stages (organization_id);

CREATE TABLE deals (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
    title text NOT NULL,
    value_minor bigint NOT NULL CHECK (value_minor >= 0),
    currency text NOT NULL,
    stage_id uuid NOT NULL REFERENCES stages,
    outcome text NOT NULL CHECK (outcome IN ('open', 'won', 'lost')),
    source_channel_type text,
    ad_id uuid REFERENCES ads,
    credited_user_id uuid REFERENCES users,
    from_chat_change_id uuid,
    suggested_stage_id uuid REFERENCES stages,
    stage_set_by_user boolean NOT NULL,
    value_set_by_user boolean NOT NULL,
    closed_at timestamptz,
    stage_changed_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX deals_one_open ON deals (conversation_id) WHERE outcome = 'open';
CREATE INDEX deals_conversation ON deals (conversation_id);
CREATE INDEX deals_contact ON deals (contact_id);
CREATE INDEX deals_recent ON deals (organization_id, COALESCE(closed_at, stage_changed_at), id);
CREATE INDEX deals_outcome ON deals (organization_id, outcome, COALESCE(closed_at, stage_changed_at), id);
CREATE INDEX deals_stage ON deals (organization_id, stage_id, outcome, COALESCE(closed_at, stage_changed_at), id);
CREATE INDEX deals_open_totals ON deals (organization_id, stage_id, currency) INCLUDE (value_minor) WHERE outcome = 'open';

CREATE TABLE stage_events (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    deal_id uuid NOT NULL REFERENCES deals ON DELETE CASCADE,
    kind text NOT NULL,
    from_stage_id uuid REFERENCES stages,
    to_stage_id uuid NOT NULL REFERENCES stages,
    author text NOT NULL,
    user_id uuid,
    at timestamptz NOT NULL
);
CREATE INDEX stage_events_deal ON stage_events (deal_id, at, id);

-- What the AI changed from chat. The ID is also that of the change's timeline item.
CREATE TABLE crm_changes (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    source_message_id uuid NOT NULL,
    type text NOT NULL,
    field text,
    value text NOT NULL,
    -- No foreign key: undoing deal_opened deletes the deal, and this row prevents a repetition.
    deal_id uuid,
    amount jsonb,
    from_stage_id uuid,
    to_stage_id uuid,
    undone boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX crm_changes_conversation ON crm_changes (conversation_id);
