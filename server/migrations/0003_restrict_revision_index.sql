-- Every revision is positive, so this index still has every row, but only a query that repeats the
-- predicate can use it. Without the predicate, the planner prefers it to the primary key for an
-- account that is newer than the statistics, and each lookup by id reads the whole account.
DROP INDEX records_revision;
CREATE INDEX records_revision ON records (user_id, revision) WHERE revision > 0;
