/** Such as "MTH 103 · Calculus I". */
export const courseName = ({ code, title }) =>
  [code, title].filter(Boolean).join(' · ');
