create table users (
  id keytext not null primary key,
  email keytext not null unique,
  "passwordHash" text not null,
  "displayName" text not null,
  "avatarUrl" text,
  "universityId" keytext not null references universities (id),
  major text,
  year integer,
  bio text,
  phone text,
  language text not null default 'en',
  role text not null default 'student',
  tier text not null default 'free',
  "tierExpiresAt" bigint,
  "verifiedUniversityId" keytext references universities (id),
  onboarded integer not null default 0,
  findable integer not null default 0,
  "messagePolicy" text not null default 'everyone',
  "showOnline" integer not null default 1,
  "readReceipts" integer not null default 1,
  notifications integer not null default 1,
  "suspendedAt" bigint,
  "lastSeenAt" bigint,
  "termsAcceptedAt" bigint not null,
  "createdAt" bigint not null
);

create table enrolments (
  "userId" keytext not null references users (id) on delete cascade,
  "courseId" keytext not null references courses (id),
  primary key ("userId", "courseId")
);

create index "enrolmentsByCourse" on enrolments ("courseId", "userId");

-- `id` is the digest of the token.
create table sessions (
  id keytext not null primary key,
  "userId" keytext not null references users (id) on delete cascade,
  "pushToken" text,
  "lastUsedAt" bigint not null
);

create index "sessionsByUser" on sessions ("userId");

create table "oneTimeCodes" (
  "userId" keytext not null references users (id) on delete cascade,
  purpose text not null,
  digest text not null,
  subject text,
  attempts integer not null default 0,
  "expiresAt" bigint not null,
  primary key ("userId", purpose)
);
