/** Why a person is suggested, the strongest reason first. */
export const reasonsFor = (t, person) =>
  [
    person.sharedCourses > 0 &&
      t('people.sharedCourses', { count: person.sharedCourses }),
    person.mutualCount > 0 &&
      t('people.mutuals', { count: person.mutualCount }),
    person.sameMajorAndYear && t('people.sameMajorAndYear'),
  ].filter(Boolean);

/** Such as "Physics · Year 2". */
export const studiesOf = (t, { major, year }) =>
  [major, year && t('people.year', { year })].filter(Boolean).join(' · ');
