create table installation (
  key keytext not null primary key,
  value text not null
);

create table "limitCounters" (
  key keytext not null primary key,
  used integer not null,
  "resetsAt" bigint not null
);
