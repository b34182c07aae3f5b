import { get, set, useForm } from 'react-hook-form';
import { validate } from '@/domain/validation';
import { ApiError } from '@/lib/api/ApiError';

// Errors keep their code and are translated when drawn, in the language of then.
const toFormError = (problem) => ({ type: problem.code, problem });

const resolverFor = (schema) => (values) => {
  const { data, fields } = validate(schema, values);
  const errors = {};
  for (const [path, problem] of Object.entries(fields ?? {})) {
    set(errors, path, toFormError(problem));
  }
  return { values: data ?? {}, errors };
};

/**
 * A react-hook-form form checked by a schema from `domain/`. `form.submit()`
 * hands the parsed values to `onSubmit`. If that rejects, the server's `fields`
 * appear beside their inputs and any other failure in `<FormError>`.
 * `errorFields` places further error codes: `{ email_in_use: 'email' }`.
 */
export function useSchemaForm(
  schema,
  { onSubmit, errorFields = {}, ...options }
) {
  const form = useForm({ resolver: resolverFor(schema), ...options });

  function showFailure(error) {
    const { code, message } = error;
    const fields = errorFields[code]
      ? { [errorFields[code]]: { code, message } }
      : error.fields;
    const placed = Object.entries(fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined
    );
    placed.forEach(([path, problem], index) =>
      form.setError(path, toFormError(problem), { shouldFocus: index === 0 })
    );
    if (placed.length === 0) form.setError('root.failure', { error });
  }

  async function send(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showFailure(error);
    }
  }

  return { ...form, submit: () => form.handleSubmit(send)() };
}
