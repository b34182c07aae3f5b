/** A course that has no title is stored with its code for one. */
export const titleOf = ({ code, title }) =>
  title === code ? undefined : title;

/** Such as "MTH 103 · Calculus I". */
export const courseName = (course) =>
  [course.code, titleOf(course)].filter(Boolean).join(' · ');

/** A professor's or university's name, or a course's code and title. */
export const entryName = (entry) =>
  entry.code ? courseName(entry) : entry.name;
