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
