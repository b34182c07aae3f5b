-- `pair` is both user ids in order. It is cleared when either account is deleted.
create table conversations (
  id keytext not null primary key,
  pair keytext unique,
  "createdAt" bigint not null
);

-- One member's copy of a conversation. Each `…Seq` is a message's number in it,
-- `revision` counts the changes to this copy, and `activeAt` is null while the
-- conversation is not in the member's list.
create table members (
  "conversationId" keytext not null references conversations (id) on delete cascade,
  "userId" keytext not null references users (id) on delete cascade,
  "partnerId" keytext,
  revision integer not null default 0,
  "lastSeq" integer not null default 0,
  "previewSeq" integer not null default 0,
  "readSeq" integer not null default 0,
  "clearedSeq" integer not null default 0,
  "partnerReadSeq" integer not null default 0,
  "sentCount" integer not null default 0,
  "unreadCount" integer not null default 0,
  muted integer not null default 0,
  "activeAt" bigint,
  primary key ("conversationId", "userId")
);

create index "membersByActivity" on members ("userId", "activeAt", "conversationId", "unreadCount");

-- `id` is a digest of the sender and `clientId`, so the key itself refuses a retry.
create table messages (
  id keytext not null primary key,
  "conversationId" keytext not null references conversations (id) on delete cascade,
  seq integer not null,
  "senderId" keytext not null,
  "clientId" text not null,
  text text not null,
  "replyToId" keytext,
  "bookingId" keytext,
  "bookingStart" bigint,
  "deletedForAll" integer not null default 0,
  "hiddenForSender" integer not null default 0,
  "hiddenForRecipient" integer not null default 0,
  "createdAt" bigint not null,
  unique ("conversationId", seq)
);
