-- +goose NO TRANSACTION
-- +goose Up
-- Without a text column in its key, an index is counted in two thirds of the time.
-- An interrupted build leaves an invalid index, so each one is dropped first.
DROP INDEX CONCURRENTLY IF EXISTS messages_inbound_volume;
CREATE INDEX CONCURRENTLY messages_inbound_volume ON messages (channel_id, created_at)
    WHERE direction = 'in' AND origin <> 'history' AND failure_code IS NULL AND NOT removed;

DROP INDEX CONCURRENTLY IF EXISTS messages_outbound_volume;
CREATE INDEX CONCURRENTLY messages_outbound_volume ON messages (channel_id, created_at)
    WHERE direction = 'out' AND origin <> 'history' AND failure_code IS NULL AND NOT removed;

DROP INDEX CONCURRENTLY IF EXISTS messages_volume;
