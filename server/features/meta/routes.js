import * as z from 'zod';

const metaResponse = z.object({
  demo: z.boolean(),
  mail: z.boolean(),
  assistant: z.boolean(),
  purchases: z.boolean(),
  contactEmail: z.string().nullable(),
});

export function metaRoutes(app, { config, mailer, receiptVerifier }) {
  app.get('/health', {
    config: { access: 'public', rateLimit: false },
    schema: {
      summary: 'Whether the process answers; makes no database query',
      response: { 200: z.object({ ok: z.boolean() }) },
    },
    handler: () => ({ ok: true }),
  });

  app.get('/meta', {
    config: { access: 'public' },
    schema: {
      summary: 'What the operator has set up, and the contact address',
      response: { 200: metaResponse },
    },
    handler: () => ({
      demo: config.demo,
      mail: mailer !== null,
      assistant: config.aiUrl !== undefined,
      purchases: receiptVerifier !== null,
      contactEmail: config.contactEmail,
    }),
  });

  app.get('/openapi.json', {
    schema: { summary: 'This API as an OpenAPI document' },
    handler: () => app.swagger(),
  });
}
