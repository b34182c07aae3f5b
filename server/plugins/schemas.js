import buildSerializer from 'fast-json-stringify';
import * as z from 'zod';
import { validate } from '#domain/validation.js';
import { invalidInput } from '#server/support/errors.js';

const compileValidator =
  ({ schema }) =>
  (input) => {
    const { data, fields } = validate(schema, input ?? {});
    return fields ? { error: invalidInput(fields) } : { value: data };
  };

/** A fast JSON writer that drops whatever the schema does not list. */
export function serializerFor(schema) {
  let serialize;
  // Compiled at first use, to keep the server's start short.
  return (value) => {
    serialize ??= buildSerializer(
      z.toJSONSchema(schema, { target: 'openapi-3.0' })
    );
    return serialize(value);
  };
}

/** Lets routes declare requests and responses as zod schemas. */
export function useZodSchemas(app) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(({ schema }) => serializerFor(schema));

  // Many clients label an empty PUT or DELETE as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done)
  );

  app.addHook('onRoute', (route) => {
    if (!route.schema?.response?.[204]) return;
    const { handler } = route;
    route.handler = async (request, reply) => {
      await handler(request, reply);
      return reply.code(204).send();
    };
  });
}
