import { fold } from '#domain/search/fold.js';
import { listOf, textOf } from './jsonValues.js';

const isInUae = (institution) =>
  ['ae', ''].includes(fold(textOf(institution.country_code)));

/** An OpenAlex author. Other spellings are left out: they could be other people. */
export const openAlex = {
  format: 'openalex',
  recognises: (record) =>
    record.display_name !== undefined &&
    (record.last_known_institutions !== undefined ||
      record.last_known_institution !== undefined ||
      record.works_count !== undefined),
  read(author, place, sink) {
    const institutions = listOf(
      author.last_known_institutions ?? author.last_known_institution
    );
    const local = institutions
      .filter(isInUae)
      .map((institution) => textOf(institution.display_name));
    if (institutions.length === 0) {
      sink.skipRow(place, 'no_university');
    } else if (local.length === 0) {
      sink.skipRow(place, 'outside_uae', textOf(institutions[0].display_name));
    } else {
      sink.addRow(place, {
        university: local.find(sink.knowsUniversity) ?? local[0],
        names: [textOf(author.display_name)],
      });
    }
  },
};
