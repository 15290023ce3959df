-- +goose Up
CREATE TABLE knowledge_entries (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    title text NOT NULL,
    questions jsonb NOT NULL,
    answers jsonb NOT NULL,
    search_text text NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX knowledge_entries_title ON knowledge_entries (organization_id, title, id);

-- An instance retrains its cached reply model when the organization's version differs from the model's.
CREATE TABLE knowledge_versions (
    organization_id uuid PRIMARY KEY REFERENCES organizations,
    version bigint NOT NULL,
    -- The last change other than feedback. A model older than this must not be used.
    min_version bigint NOT NULL
);

CREATE TABLE learned_examples (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entry_id uuid NOT NULL REFERENCES knowledge_entries ON DELETE CASCADE,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    text text NOT NULL,
    text_hash bytea NOT NULL,
    is_positive boolean NOT NULL,
    -- Null until the learning job has taken the example.
    base_confidence double precision,
    created_at timestamptz NOT NULL,
    UNIQUE (entry_id, text_hash)
);
CREATE INDEX learned_examples_organization ON learned_examples (organization_id, created_at, id);
CREATE INDEX learned_examples_conversation ON learned_examples (conversation_id);
CREATE INDEX learned_examples_pending ON learned_examples (organization_id) WHERE base_confidence IS NULL;

ALTER TABLE ads ADD FOREIGN KEY (entry_id) REFERENCES knowledge_entries ON DELETE SET NULL;
CREATE INDEX ads_entry ON ads (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX ads_recent ON ads (organization_id, created_at, id);

-- True once a manager has hidden the draft's question from the unanswered ones.
ALTER TABLE drafts ADD COLUMN is_question_dismissed boolean NOT NULL DEFAULT false;
CREATE INDEX drafts_recent ON drafts (organization_id, created_at);
