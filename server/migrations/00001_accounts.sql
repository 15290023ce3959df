-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    ai_threshold integer NOT NULL CHECK (ai_threshold BETWEEN 50 AND 99),
    default_currency text NOT NULL,
    country text NOT NULL,
    time_zone text NOT NULL,
    working_hours jsonb,
    away_messages jsonb,
    escalation_minutes integer,
    return_to_ai_hours integer,
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('agent', 'manager', 'admin')),
    locale text NOT NULL,
    push_enabled boolean NOT NULL,
    active boolean NOT NULL,
    first_signed_in_at timestamptz,
    telegram_channel_id uuid,
    telegram_chat_id text,
    created_at timestamptz NOT NULL
);
CREATE INDEX users_organization ON users (organization_id);

CREATE TABLE sign_in_codes (
    user_id uuid PRIMARY KEY REFERENCES users,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_hash text NOT NULL
);
CREATE INDEX refresh_tokens_session ON refresh_tokens (session_id);
