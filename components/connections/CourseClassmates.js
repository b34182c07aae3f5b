export function CourseClassmates() {
  return null;
}
