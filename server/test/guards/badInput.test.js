import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSession } from '#server/features/accounts/rules/sessions.js';
import { ACCESS } from './access.js';
import {
  hostileCursors,
  hostileJson,
  hostileUrlTexts,
} from './hostileValues.js';
import { pathOf } from './inputs.js';
import { useWorld } from './world.js';

const { server, owner, admin, inputFor } = await useWorld();
const { paths } = server.app.swagger();
const HOLE = '"\\u0001hole"';

/** `body` with a hole at the top, and at each field and item that the schema allows. */
function withHoles(schema, body) {
  const inFields = Object.entries(schema?.properties ?? {}).flatMap(
    ([name, field]) =>
      withHoles(field, body?.[name]).map((value) => ({
        ...body,
        [name]: value,
      }))
  );
  const inItems = schema?.items
    ? withHoles(schema.items).map((value) => [value])
    : [];
  return [JSON.parse(HOLE), ...inFields, ...inItems];
}

/** A valid request with one part at a time replaced by something hostile. */
function* hostileRequests(route, seed) {
  const [method, url] = route.split(' ');
  const operation =
    paths[`/api${url.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
  const valid = inputFor(route);
  const body = JSON.stringify(valid.body);

  for (const { name, in: place } of operation?.parameters ?? []) {
    const part = place === 'path' ? 'params' : 'query';
    for (const value of name === 'cursor'
      ? hostileCursors(seed++)
      : hostileUrlTexts(seed++)) {
      yield { ...valid, body, [part]: { ...valid[part], [name]: value } };
    }
  }
  if (!operation?.requestBody && method !== 'POST') return;
  const schema = operation.requestBody?.content['application/json']?.schema;
  for (const template of withHoles(schema, valid.body)) {
    for (const value of hostileJson(seed++)) {
      yield {
        ...valid,
        body: JSON.stringify(template).replace(HOLE, () => value),
      };
    }
  }
  for (const type of [
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=a',
    'application/octet-stream',
  ]) {
    for (const broken of [
      '{"a":',
      '--a\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nx',
    ]) {
      yield { ...valid, body: broken, type };
    }
  }
}

async function faultOf(
  route,
  token,
  { body, type = 'application/json', ...input }
) {
  const path = pathOf(route, input);
  const response = await fetch(`${server.url}/api${path}`, {
    method: route.split(' ')[0],
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': type }),
    },
    body,
  });
  const text = await response.text();
  const isClear =
    response.ok ||
    (response.status < 500 && /^\{"code":"\w+","message":"/.test(text));
  return isClear
    ? []
    : [
        `${response.status} ${route} ${path.slice(0, 150)} ${body?.slice(0, 200)}`,
      ];
}

// Last come the routes that delete or merge what the others need.
for (const access of [
  'anyone',
  'account',
  'subscriber',
  'tutor',
  'student',
  'owner',
  'admin',
]) {
  test(`hostile input to routes for ${access} never causes a server error`, async () => {
    const faults = [];
    for (const [index, route] of ACCESS[access].entries()) {
      const token = await startSession(
        server.context,
        (access === 'admin' ? admin : owner).id
      );
      for (const request of hostileRequests(route, index * 100))
        faults.push(...(await faultOf(route, token, request)));
    }
    assert.deepEqual(faults, []);
  });
}
