import { listOf, textOf } from './jsonValues.js';

/** A section from Banner 9's class search. */
export const banner = {
  format: 'banner',
  recognises: (record) =>
    record.courseNumber !== undefined || record.subjectCourse !== undefined,
  read(section, place, sink) {
    const number = textOf(section.courseNumber);
    const subject = textOf(section.subject);
    sink.addRow(place, {
      names: listOf(section.faculty).map((one) => textOf(one.displayName)),
      subjectName: textOf(section.subjectDescription),
      code: subject && number ? '' : textOf(section.subjectCourse),
      subject,
      number,
      title: textOf(section.courseTitle),
    });
  },
};
