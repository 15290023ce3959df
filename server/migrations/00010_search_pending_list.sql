-- +goose Up
-- A longer pending list makes each message of a flood cheaper to index. At other times, a periodic job keeps it short.
ALTER INDEX messages_search SET (gin_pending_list_limit = 1024);
