/** A refusal for a client. `extra` joins `code` and `message` in the body. */
export class ApiError extends Error {
  constructor(status, code, message, extra) {
    super(message);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

/** A refusal that the app shows beside one field of a form. */
export const fieldError = (status, field, code, message) =>
  new ApiError(status, code, message, {
    fields: { [field]: { code, message } },
  });

/** The refusal for the `fields` that `validate` found wrong; its message names the first. */
export function invalidInput(fields) {
  const [[name, { message }]] = Object.entries(fields);
  return new ApiError(400, 'invalid_input', `${name}: ${message}`, { fields });
}

export const notFound = () =>
  new ApiError(404, 'not_found', 'This page or item does not exist.');

/** Gives the row back, or answers 404 for a missing one. */
export function found(row) {
  if (!row) throw notFound();
  return row;
}

/** A failure that `upr` prints as one line, with no stack. */
export class OperatorError extends Error {}
