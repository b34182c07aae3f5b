const selectPeople = (query, universityId) =>
  query
    .leftJoin('professorAliases as past', 'past.professorId', 'professors.id')
    .where('professors.universityId', '=', universityId)
    .where('professors.status', '!=', 'merged')
    .select([
      'professors.id',
      'professors.department',
      'professors.departmentKey',
      'professors.departmentOrigin',
      'professors.status',
      'past.departmentKey as pastDepartment',
    ]);

/**
 * Maps each name key to the university's professors who have or had that name.
 * `ownDepartments` holds the key of every department that was one's own.
 */
export async function findNamesakes(db, universityId, nameKeys) {
  const byName = await selectPeople(db.selectFrom('professors'), universityId)
    .select('professors.nameKey')
    .where('professors.nameKey', 'in', nameKeys)
    .execute();
  // The cross join makes SQLite start from the few aliases.
  const byAlias = await selectPeople(
    db.selectFrom('professorAliases as alias').crossJoin('professors'),
    universityId
  )
    .select('alias.nameKey')
    .whereRef('professors.id', '=', 'alias.professorId')
    .where('alias.nameKey', 'in', nameKeys)
    .execute();

  const people = new Map();
  const namesakes = new Map();
  for (const { nameKey, pastDepartment, ...row } of [...byName, ...byAlias]) {
    const person = people.get(row.id) ?? { ...row, ownDepartments: [] };
    const own = row.departmentOrigin === 'subject' ? '' : row.departmentKey;
    person.ownDepartments.push(...[own, pastDepartment].filter(Boolean));
    people.set(row.id, person);

    const others = namesakes.get(nameKey) ?? [];
    if (!others.includes(person)) namesakes.set(nameKey, [...others, person]);
  }
  return namesakes;
}
