-- With the department first, the index also serves a list across universities.
drop index "professorsByDepartment";
create index "professorsByDepartment" on professors ("departmentKey", "universityId", "nameKey", id);
