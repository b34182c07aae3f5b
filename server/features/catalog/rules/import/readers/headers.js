import { fold } from '#domain/search/fold.js';

// Each field's usual headers, the surest first. `headerKey` drops what varies.
const HEADERS = {
  university:
    'university, university name, university slug, university id, institution, institution name, uni, الجامعة, اسم الجامعة, المؤسسة, المؤسسة التعليمية',
  professor:
    'professor name, instructor name, instructor names, instructor full name, professor, professors, instructor, instructors, name of instructor, primary instructor, course instructor, lecturer name, lecturer, lecturers, teacher name, teacher, teachers, full name, faculty name, faculty member, faculty member name, taught by, staff name, teaching staff, employee name, prof, tutor, ' +
    'الأستاذ, اسم الأستاذ, أستاذ المساق, أستاذ المادة, أستاذ المقرر, المدرس, اسم المدرس, مدرس المساق, مدرس المادة, مدرس المقرر, المحاضر, اسم المحاضر, الدكتور, اسم الدكتور, عضو هيئة التدريس, اسم عضو هيئة التدريس, الاسم الكامل',
  coProfessor:
    'co instructor, co instructors, secondary instructor, second instructor, additional instructors, other instructors, lab instructor',
  firstName:
    'first name, given name, forename, instructor first name, first, الاسم الأول',
  middleName: 'middle name, middle, الاسم الأوسط',
  lastName:
    'last name, family name, surname, instructor last name, last, اسم العائلة, الاسم الأخير',
  department:
    'department, department name, dept, dept name, academic department, instructor department, القسم, اسم القسم, القسم الأكاديمي, القسم العلمي',
  code: 'course code, subject course, module code, unit code, class code, code, course id, رمز المساق, رمز المقرر, رمز المادة, كود المساق, كود المقرر, كود المادة, الرمز',
  subject:
    'subject, subject code, subj, course subject, course prefix, prefix, رمز التخصص, الموضوع',
  subjectName: 'subject description, subject desc, subject area',
  number:
    'course number, course no, course num, course nbr, catalog number, catalogue number, catalog no, catalog nbr, catalog, crse, رقم المساق, رقم المقرر, رقم المادة',
  // On their own these count the rows, and so does "No." in the first column.
  bareNumber: 'number, num, nbr',
  serial: 'no, الرقم',
  title:
    'course title, course name, module title, module name, unit title, unit name, subject name, subject title, class title, title, descr, اسم المساق, اسم المقرر, اسم المادة, عنوان المساق, عنوان المقرر',
  course: 'course, courses, module, class, المساق, المقرر, المادة',
  name: 'name, الاسم',
  faculty: 'faculty, staff',
  slug: 'slug',
  nameAr: 'name ar, arabic name',
  aliases: 'aliases',
  emirate: 'emirate, الإمارة',
  city: 'city, المدينة',
  websiteDomain: 'website domain',
  emailDomains: 'email domains',
  logoUrl: 'logo url',
};

/** "Instructor(s)", "INSTRUCTOR_2" and "instructor *" all give "instructor". */
const headerKey = (header) =>
  fold(header.replace(/\([^()]*\)/g, '').replace('#', ' no'))
    .replace(/(^| )ال/g, '')
    .replace(/ |\d+$/g, '');

const KNOWN = new Map(
  Object.entries(HEADERS).flatMap(([field, headers]) =>
    headers
      .split(', ')
      .map((header, rank) => [headerKey(header), { field, rank }])
  )
);

const MAX_HEADER_LENGTH = 80;
const ANOTHER_DETAIL = /\((?:id|e-?mail|rank|position|phone|office)\)/i;
// Beside its English twin, this column would add each person a second time.
const IN_ARABIC = /\((?:ar|arabic|in arabic|(?:بال)?عربي[ةه]?)\)/i;

/** The field that a header names. A bilingual header may hold both names. */
export function recogniseHeader(header) {
  // A line of damaged JSON, such as `"faculty": [`, is no header.
  if (header.length > MAX_HEADER_LENGTH || /["[{]/.test(header)) {
    return undefined;
  }
  if (ANOTHER_DETAIL.test(header)) return undefined;
  const halves = [/[\u0600-\u06FF]/g, /[a-z]/gi].map((script) =>
    header.replace(script, '')
  );
  const known = [header, ...halves]
    .map((name) => KNOWN.get(headerKey(name)))
    .find(Boolean);
  return known && IN_ARABIC.test(header)
    ? { ...known, rank: known.rank + KNOWN.size }
    : known;
}
