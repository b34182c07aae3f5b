const selectPeople = (db, universityId) =>
  db
    .selectFrom('professors')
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

// In two steps: joined, PostgreSQL may start from all of the university's professors.
async function findByAlias(db, universityId, nameKeys) {
  const aliases = await db
    .selectFrom('professorAliases')
    .select(['professorId', 'nameKey'])
    .where('nameKey', 'in', nameKeys)
    .execute();
  if (aliases.length === 0) return [];
  const ids = aliases.map(({ professorId }) => professorId);
  const rows = await selectPeople(db, universityId)
    .where('professors.id', 'in', ids)
    .execute();
  return aliases.flatMap(({ professorId, nameKey }) =>
    rows
      .filter(({ id }) => id === professorId)
      .map((row) => ({ ...row, nameKey }))
  );
}

/**
 * Maps each name key to the university's professors who have or had that name.
 * `ownDepartments` holds the key of every department that was one's own.
 */
export async function findNamesakes(db, universityId, nameKeys) {
  const byName = await selectPeople(db, universityId)
    .select('professors.nameKey')
    .where('professors.nameKey', 'in', nameKeys)
    .execute();
  const byAlias = await findByAlias(db, universityId, nameKeys);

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
