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
-- `departmentOrigin` is own, subject (taken from a course) or moderator.
-- `source` is the file and line of an imported row.
create table professors (
  id keytext not null primary key,
  "universityId" keytext not null references universities (id),
  name text not null,
  "nameKey" keytext not null,
  department text,
  "departmentKey" keytext not null default '',
  "departmentOrigin" text not null default 'own',
  status text not null default 'active',
  "mergedInto" keytext,
  "addedByStudent" integer not null default 0,
  source text,
  revision bigint not null
);

create index "professorsByName" on professors ("universityId", "nameKey", id);
create index "professorsByDepartment" on professors ("universityId", "departmentKey", "nameKey", id);
create index "professorsByRevision" on professors (revision, id);
create index "professorsRestricted" on professors (status, "nameKey", id)
  where status in ('locked', 'withdrawn');
create index "professorsByMerge" on professors ("mergedInto") where "mergedInto" is not null;

-- A name and department that a professor had before a merge or an edit.
create table "professorAliases" (
  "professorId" keytext not null references professors (id),
  "nameKey" keytext not null,
  name text not null,
  "departmentKey" keytext not null default '',
  primary key ("professorId", "nameKey", "departmentKey")
);

create index "professorAliasesByName" on "professorAliases" ("nameKey");

-- Pairs that look alike and that a moderator ruled to be two people.
create table "distinctProfessors" (
  "professorId" keytext not null references professors (id),
  "otherId" keytext not null references professors (id),
  primary key ("professorId", "otherId")
);

-- A row with `mergedInto` only points an old id or code at the course of today.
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

create index "coursesByRevision" on courses (revision, id);
create index "coursesByMerge" on courses ("mergedInto") where "mergedInto" is not null;

-- `origin` is catalog, or review for a link that only reviews made.
create table "professorCourses" (
  "professorId" keytext not null references professors (id),
  "courseId" keytext not null references courses (id),
  origin text not null default 'catalog',
  source text,
  primary key ("professorId", "courseId")
);

create index "professorCoursesByCourse" on "professorCourses" ("courseId", "professorId");

-- Links that a moderator removed, which no import brings back.
create table "removedLinks" (
  "professorId" keytext not null references professors (id),
  "courseId" keytext not null references courses (id),
  primary key ("professorId", "courseId")
);

-- `kind` is addition or correction. A row names no student, and keeps only the
-- day: whoever adds a professor is usually the first to review them.
create table "catalogQueue" (
  id keytext not null primary key,
  kind keytext not null,
  "entryType" text not null,
  "entryId" keytext not null,
  text text,
  day bigint not null
);

create index "catalogQueueByAge" on "catalogQueue" (kind, day, id);
create index "catalogQueueByEntry" on "catalogQueue" ("entryId");
