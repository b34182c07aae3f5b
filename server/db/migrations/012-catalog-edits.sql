-- Counts the changes that may alter a professor's page; a new entry alters none.
alter table "catalogState" add column edits bigint not null default 0;
