import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function describeRoute(entry) {
  const { schema, url } = jsonSchemaTransform(entry);
  const access = entry.route.config?.access ?? 'user';
  const security = access === 'public' ? [] : [{ session: [] }];
  return { url, schema: { ...schema, security, 'x-access': access } };
}

/** Gives `app.swagger()`: the OpenAPI document, from the routes' own schemas. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'University Professor Rating', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
