export function CourseRecordings() {
  return null;
}
