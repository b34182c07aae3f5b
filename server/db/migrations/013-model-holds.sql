-- A message that is counted and not yet answered. One that outlives its call was
-- left by a killed server, and is refunded.
create table "aiHolds" (
  id keytext not null primary key,
  "userId" keytext not null references users (id) on delete cascade,
  day bigint not null,
  "createdAt" bigint not null
);

create index "aiHoldsByUser" on "aiHolds" ("userId");
