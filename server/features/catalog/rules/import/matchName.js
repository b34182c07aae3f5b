const canTakeDepartment = (person) => person.departmentOrigin !== 'moderator';

/**
 * Decides whom each mention of one name means, among the `people` who already
 * have that name. Gives `{ mention, person }`, where `person` is null if it
 * could be more than one. `create()` makes someone new.
 */
export function matchName(mentions, people, create) {
  const ownerOf = ({ departmentKey }) =>
    people.find(({ ownDepartments }) => ownDepartments.includes(departmentKey));
  const placed = mentions.filter(({ departmentKey }) => departmentKey);
  const strangers = placed.filter((mention) => !ownerOf(mention));
  const unplaced = people.filter((one) => one.ownDepartments.length === 0);

  // Someone without a department of their own could be any of the strangers.
  function matchStranger() {
    if (unplaced.length === 0) return create();
    return unplaced.length === 1 && strangers.length === 1 ? unplaced[0] : null;
  }

  const matches = placed.map((mention) => ({
    mention,
    person: ownerOf(mention) ?? matchStranger(),
  }));

  const bare = mentions.find(({ departmentKey }) => !departmentKey);
  if (!bare) return matches;
  const everyone = [
    ...new Set([...people, ...matches.map(({ person }) => person)]),
  ];
  const person = everyone.length > 1 ? null : (everyone[0] ?? create());
  return [...matches, { mention: bare, person }];
}

/** The department that a mention gives its person, if it may fill one in. */
export function departmentFrom(mention, person) {
  if (!canTakeDepartment(person) || person.ownDepartments.length > 0) {
    return null;
  }
  if (mention.department) {
    return { department: mention.department, departmentOrigin: 'own' };
  }
  return mention.subject && !person.department
    ? { department: mention.subject, departmentOrigin: 'subject' }
    : null;
}
