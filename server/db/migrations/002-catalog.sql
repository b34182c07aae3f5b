-- Each change to the catalogue takes the next revision and stamps its rows with it.
create table "catalogState" (
  id integer not null primary key,
  revision bigint not null
);

insert into "catalogState" (id, revision) values (1, 0);

-- `aliases` and `emailDomains` are lists joined by `|`.
create table universities (
  id keytext not null primary key,
  name text not null,
  "nameAr" text,
  "sortKey" keytext not null,
  aliases text not null default '',
  emirate text not null,
  city text not null,
  "websiteDomain" text,
  "emailDomains" text not null default '',
  "logoUrl" text,
  revision bigint not null
);

-- `status` is active, locked (no new reviews), withdrawn or merged.
create table professors (
  id keytext not null primary key,
  "universityId" keytext not null references universities (id),
  name text not null,
  "nameKey" keytext not null,
  department text,
  status text not null default 'active',
  "mergedInto" keytext,
  "addedByStudent" integer not null default 0,
  source text,
  revision bigint not null
);

create index "professorsByName" on professors ("universityId", "nameKey", id);
create index "professorsByRevision" on professors (revision);

create table "professorAliases" (
  "professorId" keytext not null references professors (id),
  "nameKey" keytext not null,
  name text not null,
  primary key ("professorId", "nameKey")
);

create table courses (
  id keytext not null primary key,
  "universityId" keytext not null references universities (id),
  code text not null,
  "codeKey" keytext not null,
  title text not null,
  "mergedInto" keytext,
  "addedByStudent" integer not null default 0,
  source text,
  revision bigint not null,
  unique ("universityId", "codeKey")
);

create index "coursesByRevision" on courses (revision);

-- `origin` is catalog, or review for a link that only reviews made.
create table "professorCourses" (
  "professorId" keytext not null references professors (id),
  "courseId" keytext not null references courses (id),
  origin text not null default 'catalog',
  primary key ("professorId", "courseId")
);

create index "professorCoursesByCourse" on "professorCourses" ("courseId", "professorId");
