const MESSAGES = {
  required: () => 'This is required.',
  too_short: ({ min }) => `Use at least ${min} characters.`,
  too_long: ({ max }) => `Use at most ${max} characters.`,
  too_small: ({ min }) => `Use ${min} or more.`,
  too_big: ({ max }) => `Use ${max} or less.`,
  too_few: ({ min }) => `Choose at least ${min}.`,
  too_many: ({ max }) => `Choose at most ${max}.`,
  bad_characters: () => 'Remove the characters that cannot be shown.',
  invalid_email: () => 'Enter a valid email address.',
  invalid_phone: () => 'Enter a valid phone number.',
  invalid: () => 'This value is not valid.',
};

// zod copies this for each parse, three times as fast if `async` is there already.
const PARSING = { reportInput: true, async: false };

function classify(issue) {
  const isList = issue.origin === 'array';
  if (issue.params?.code) return issue.params;
  if (issue.code === 'too_small') {
    return { code: isList ? 'too_few' : 'too_small', min: issue.minimum };
  }
  if (issue.code === 'too_big') {
    return { code: isList ? 'too_many' : 'too_big', max: issue.maximum };
  }
  if (issue.format === 'email') return { code: 'invalid_email' };
  return { code: (issue.input ?? '') === '' ? 'required' : 'invalid' };
}

/**
 * Checks input the same way in a form and on the server. Gives `{ data }`, or
 * `{ fields }` that maps each bad path to `{ code, message, ...params }`.
 */
export function validate(schema, input) {
  const result = schema.safeParse(input, PARSING);
  if (result.success) return { data: result.data };

  const fields = {};
  for (const issue of result.error.issues.slice(0, 20)) {
    const problem = classify(issue);
    const message = (MESSAGES[problem.code] ?? MESSAGES.invalid)(problem);
    fields[issue.path.join('.') || 'body'] ??= { message, ...problem };
  }
  return { fields };
}
