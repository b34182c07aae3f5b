-- `targetId` is a professor, a university or a tutor, as `kind` says. `scopeId`
-- is what an author may review once: a course, '' or a booking.
-- `authorId` has no foreign key: a deleted account leaves a random key there,
-- so that its reviews still count as one student's.
-- `stars1`..`stars5` follow the kind's criteria; `points` sums those that make
-- the overall score. `edition` rises whenever the text changes.
-- `standing` is current, superseded (by a merge) or deleted (emptied, and kept
-- only so that posting again does not shed its reports).
create table reviews (
  id keytext not null primary key,
  kind text not null,
  "targetId" keytext not null,
  "scopeId" keytext not null,
  "authorId" keytext not null,
  stars1 integer not null,
  stars2 integer not null,
  stars3 integer not null,
  stars4 integer not null,
  stars5 integer not null,
  points integer not null,
  "wouldTakeAgain" integer,
  grade text,
  "showGrade" integer not null,
  text text not null,
  anonymous integer not null,
  verified integer not null default 0,
  "helpfulCount" integer not null default 0,
  status keytext not null default 'visible',
  standing text not null default 'current',
  edition integer not null default 1,
  "approvedEdition" integer not null default 0,
  "queuedAt" bigint,
  "rulingId" keytext,
  "createdAt" bigint not null,
  "updatedAt" bigint not null
);

create unique index "reviewsOncePerScope" on reviews ("authorId", "targetId", "scopeId")
  where standing <> 'superseded';
create index "reviewsByAuthor" on reviews ("authorId", "targetId");
create index "reviewsByScope" on reviews ("scopeId");
create index "reviewsByTime" on reviews ("targetId", "createdAt", id);
create index "reviewsByHelpful" on reviews ("targetId", "helpfulCount", "createdAt", id);
create index "reviewsByHighest" on reviews ("targetId", points, "createdAt", id);
create index "reviewsByLowest" on reviews ("targetId", (-points), "createdAt", id);
create index "reviewsQueued" on reviews (status, "queuedAt", id) where "queuedAt" is not null;

create table "reviewVotes" (
  "reviewId" keytext not null references reviews (id) on delete cascade,
  "userId" keytext not null references users (id),
  "targetId" keytext not null,
  primary key ("reviewId", "userId")
);

create index "reviewVotesByUser" on "reviewVotes" ("userId", "targetId");

-- `text` is the review's text as reported. A report is open until a ruling.
-- Like an author, a deleted reporter leaves a random key.
create table "reviewReports" (
  "reviewId" keytext not null references reviews (id) on delete cascade,
  "reporterId" keytext not null,
  edition integer not null,
  "targetId" keytext not null,
  reason text not null,
  text text not null,
  "rulingId" keytext,
  "createdAt" bigint not null,
  primary key ("reviewId", "reporterId", edition)
);

create index "reviewReportsByReporter" on "reviewReports" ("reporterId", "targetId");

-- Integer sums over visible reviews. `courseId` is '' for the target as a whole.
-- `score` orders rankings, and is 0 until three students have reviewed.
create table "ratingTotals" (
  "targetId" keytext not null,
  "courseId" keytext not null,
  kind keytext not null,
  "universityId" keytext,
  "reviewCount" integer not null,
  "reviewerCount" integer not null,
  points integer not null,
  sum1 integer not null,
  sum2 integer not null,
  sum3 integer not null,
  sum4 integer not null,
  sum5 integer not null,
  "takeAgainCount" integer not null,
  count1 integer not null,
  count2 integer not null,
  count3 integer not null,
  count4 integer not null,
  count5 integer not null,
  score integer not null,
  primary key ("targetId", "courseId")
);

create index "rankedOverall" on "ratingTotals" (kind, score, "targetId")
  where "courseId" = '' and score > 0;
create index "rankedByUniversity" on "ratingTotals" ("universityId", score, "targetId")
  where "courseId" = '' and score > 0;

-- Rises with every change to what is shown of a target or a course. Raising it
-- is also the lock that makes their writers take turns.
create table "reviewVersions" (
  id keytext not null primary key,
  version bigint not null
);

-- `type` is professor or course.
create table "savedEntries" (
  "userId" keytext not null references users (id) on delete cascade,
  "entryId" keytext not null,
  type text not null,
  "createdAt" bigint not null,
  primary key ("userId", "entryId")
);

create index "savedEntriesByTime" on "savedEntries" ("userId", "createdAt", "entryId");
create index "savedEntriesByEntry" on "savedEntries" ("entryId");
