-- `status` is pending, verified or rejected. `universityId` is a copy of the user's.
create table tutors (
  "userId" keytext not null primary key references users (id) on delete cascade,
  "universityId" keytext not null,
  bio text not null,
  "hourlyRateAed" integer not null,
  status keytext not null,
  "appliedAt" bigint not null
);

create index "tutorsByRate" on tutors (status, "hourlyRateAed", "userId", "universityId");
create index "tutorsByUniversity" on tutors ("universityId", status, "hourlyRateAed", "userId");
create index "tutorsByApplication" on tutors (status, "appliedAt", "userId");

create table "tutorSubjects" (
  "tutorId" keytext not null references tutors ("userId") on delete cascade,
  "courseId" keytext not null references courses (id),
  primary key ("tutorId", "courseId")
);

create index "tutorSubjectsByCourse" on "tutorSubjects" ("courseId", "tutorId");

create table slots (
  id keytext not null primary key,
  "tutorId" keytext not null references tutors ("userId") on delete cascade,
  start bigint not null,
  "durationMin" integer not null,
  unique ("tutorId", start)
);

-- A booking copies its slot's time and the tutor's rate, and outlives both.
-- `dueAt` is when time alone next changes `state`; it is null once nothing can.
create table bookings (
  id keytext not null primary key,
  "slotId" keytext references slots (id) on delete set null,
  "studentId" keytext references users (id) on delete set null,
  "tutorId" keytext references users (id) on delete set null,
  start bigint not null,
  "durationMin" integer not null,
  "hourlyRateAed" integer not null,
  note text,
  state keytext not null,
  "dueAt" bigint,
  "conversationId" keytext,
  rated integer not null default 0,
  "createdAt" bigint not null
);

create unique index "liveBookingBySlot" on bookings ("slotId") where "dueAt" is not null;
create index "bookingsBySlot" on bookings ("slotId");
create index "bookingsByStudent" on bookings ("studentId", start, id);
create index "bookingsByTutor" on bookings ("tutorId", start, id);
create index "bookingsByPair" on bookings ("studentId", "tutorId", state);
create index "bookingsByDueTime" on bookings ("dueAt") where "dueAt" is not null;
