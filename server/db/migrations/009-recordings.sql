-- `videoPath` is relative to the media folder. A linked file (`uploaded` 0) is never deleted.
create table recordings (
  id keytext not null primary key,
  "courseId" keytext not null references courses (id),
  "professorId" keytext references professors (id),
  title text not null,
  "durationSec" integer not null,
  "videoPath" text not null,
  "contentType" text not null,
  uploaded integer not null,
  "minTier" text not null,
  "createdAt" bigint not null
);

create index "recordingsByCourse" on recordings ("courseId", "createdAt", id);
create index "recordingsByTime" on recordings ("createdAt", id);
create index "recordingsByProfessor" on recordings ("professorId");

create table "watchProgress" (
  "userId" keytext not null references users (id) on delete cascade,
  "recordingId" keytext not null references recordings (id) on delete cascade,
  "positionSec" integer not null,
  "updatedAt" bigint not null,
  primary key ("userId", "recordingId")
);

create index "watchProgressByRecording" on "watchProgress" ("recordingId");
