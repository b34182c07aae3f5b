-- `details` is JSON. An entry never names the author of a review.
create table "auditLog" (
  id keytext not null primary key,
  "moderatorId" keytext references users (id) on delete set null,
  action text not null,
  "targetType" text not null,
  "targetId" keytext,
  details text not null,
  "createdAt" bigint not null
);

create index "auditLogByTime" on "auditLog" ("createdAt", id);
create index "auditLogByModerator" on "auditLog" ("moderatorId");

-- What a ruling replaced, so that it can be undone.
create table "reviewRulings" (
  id keytext not null,
  "reviewId" keytext not null references reviews (id) on delete cascade,
  status text not null,
  "approvedEdition" integer not null,
  "previousId" keytext,
  primary key (id, "reviewId")
);

create index "reviewRulingsByReview" on "reviewRulings" ("reviewId");

-- A bar belongs to the review that it was set through, and outlives both that
-- review and the account, so that nothing about it tells of the author.
create table "reviewBars" (
  "reviewId" keytext not null primary key,
  "authorId" keytext not null,
  excerpt text not null,
  "createdAt" bigint not null
);

create index "reviewBarsByAuthor" on "reviewBars" ("authorId");
create index "reviewBarsByTime" on "reviewBars" ("createdAt", "reviewId");
