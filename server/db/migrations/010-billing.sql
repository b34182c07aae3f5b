-- A receipt keeps the account, tier and expiry of its first verification.
create table receipts (
  store keytext not null,
  id keytext not null,
  "userId" keytext not null references users (id) on delete cascade,
  tier text not null,
  "expiresAt" bigint not null,
  "createdAt" bigint not null,
  primary key (store, id)
);

create index "receiptsByUser" on receipts ("userId", "expiresAt");
