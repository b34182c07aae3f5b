-- The model sees only the messages after position `historyFrom`.
create table "aiThreads" (
  id keytext not null primary key,
  "userId" keytext not null references users (id) on delete cascade,
  "courseId" keytext references courses (id),
  title text not null default '',
  "messageCount" integer not null default 0,
  "historyFrom" integer not null default 0,
  "createdAt" bigint not null,
  "updatedAt" bigint not null
);

create index "aiThreadsByUser" on "aiThreads" ("userId", "updatedAt", id);
create index "aiThreadsByCourse" on "aiThreads" ("courseId");

-- Questions have odd positions, and each answer the next one.
create table "aiMessages" (
  id keytext not null primary key,
  "threadId" keytext not null references "aiThreads" (id) on delete cascade,
  position integer not null,
  role text not null,
  text text not null,
  tokens integer not null,
  "createdAt" bigint not null,
  unique ("threadId", position)
);

create table "aiReports" (
  "messageId" keytext not null primary key references "aiMessages" (id) on delete cascade,
  reason text not null,
  "createdAt" bigint not null,
  "reviewedAt" bigint
);

create index "aiReportsOpen" on "aiReports" ("createdAt", "messageId") where "reviewedAt" is null;

-- `day` is the start of a Gulf day.
create table "aiUsage" (
  "userId" keytext not null references users (id) on delete cascade,
  day bigint not null,
  used integer not null,
  primary key ("userId", day)
);

-- `weeks` is JSON, and `examDate` is YYYY-MM-DD.
create table "studyPlans" (
  id keytext not null primary key,
  "userId" keytext not null references users (id) on delete cascade,
  "courseId" keytext not null references courses (id),
  "examDate" text not null,
  "hoursPerWeek" integer not null,
  weeks text not null,
  saved integer not null default 0,
  "createdAt" bigint not null
);

create index "studyPlansByUser" on "studyPlans" ("userId", saved, "createdAt", id);
create index "studyPlansByCourse" on "studyPlans" ("courseId");
create index "studyPlansUnsaved" on "studyPlans" ("createdAt") where saved = 0;
