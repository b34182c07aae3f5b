-- A pair has two rows, one as each sees it: requested, incoming or connected.
create table connections (
  "userId" keytext not null references users (id) on delete cascade,
  "otherId" keytext not null references users (id) on delete cascade,
  state keytext not null,
  since bigint not null,
  primary key ("userId", "otherId")
);

create index "connectionsByState" on connections ("userId", state, since, "otherId");
create index "connectionsByOther" on connections ("otherId");

create table blocks (
  "userId" keytext not null references users (id) on delete cascade,
  "blockedId" keytext not null references users (id) on delete cascade,
  "createdAt" bigint not null,
  primary key ("userId", "blockedId")
);

create index "blocksByTime" on blocks ("userId", "createdAt", "blockedId");
create index "blocksByBlocked" on blocks ("blockedId");

-- Only open reports exist: a ruling deletes the row, and the copied text with it.
-- `messageId` is '' in a report of the person.
create table "userReports" (
  id keytext not null primary key,
  "reporterId" keytext references users (id) on delete set null,
  "userId" keytext not null references users (id) on delete cascade,
  "messageId" keytext not null default '',
  "messageText" text,
  "messageSentAt" bigint,
  reason text not null,
  "createdAt" bigint not null,
  unique ("reporterId", "userId", "messageId")
);

create index "userReportsByTime" on "userReports" ("createdAt", id);
create index "userReportsByUser" on "userReports" ("userId");

-- Each ordered pair of a name's words, so that two common words meet in one
-- index look-up. The row whose `word` is '' has the whole name as `other`.
create table "nameKeys" (
  "userId" keytext not null references users (id) on delete cascade,
  "universityId" keytext not null,
  word keytext not null,
  other keytext not null,
  primary key ("userId", word, other)
);

create index "nameKeysByWord" on "nameKeys" (word, other, "userId");
create index "nameKeysByUniversity" on "nameKeys" ("universityId", word, other, "userId");

create index "usersByCohort" on users ("universityId", year, lower(major), id) where findable = 1;
create index "usersBySuspension" on users ("suspendedAt", id) where "suspendedAt" is not null;
