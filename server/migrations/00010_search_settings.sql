-- +goose Up
-- A longer pending list makes each message of a flood cheaper to index. At other times, a periodic job keeps it short.
ALTER INDEX messages_search SET (gin_pending_list_limit = 1024);

-- With the default 100 samples, the planner takes a text that is in 2% of the names for a rare one.
ALTER TABLE contacts ALTER COLUMN search_text SET STATISTICS 1000;
