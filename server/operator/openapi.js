import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { errorShape } from '../platform/shapes.js';

const PACKAGE_FILE = new URL('../../package.json', import.meta.url);
const JSON_TYPE = 'application/json';

const WHO_MAY_CALL = {
  public: 'Needs no session.',
  session: 'Needs a session.',
  ready: 'Needs a session and a finished profile.',
  moderator: 'For moderators only.',
};

export const routesOf = (ctx) => ctx.features.flatMap((feature) => feature.routes ?? []);

/** Converts zod schemas, gathering the named shapes that they refer to as components. */
function createConverter() {
  const components = {};
  function convert(schema, io) {
    const json = JSON.stringify(z.toJSONSchema(schema, { io }));
    const pointed = json.replaceAll('"#/$defs/', '"#/components/schemas/');
    const { $schema, $defs, ...converted } = JSON.parse(pointed);
    Object.assign(components, $defs);
    return converted;
  }
  return {
    components,
    input: (schema) => convert(schema, 'input'),
    // Inside an array, a named shape becomes a reference even when it is the whole reply.
    output: (schema) => convert(z.array(schema), 'output').items,
  };
}

function describeParameters(convert, place, schema) {
  if (!schema) return [];
  return Object.entries(convert.input(schema).properties).map(([name, parameter]) => ({
    name,
    in: place,
    required: !schema.shape[name].safeParse(undefined).success,
    schema: parameter,
  }));
}

function describeBody(convert, route) {
  const type = route.bodyType ?? (route.body && JSON_TYPE);
  if (!type) return undefined;
  return {
    required: !route.body?.safeParse({}).success,
    content: { [type]: { schema: route.body && convert.input(route.body) } },
  };
}

function describeResponse(convert, description, reply) {
  if (!reply) return { description };
  if (typeof reply === 'string') return { description, content: { [reply]: {} } };
  return { description, content: { [JSON_TYPE]: { schema: convert.output(reply) } } };
}

function describeRoute(convert, route) {
  const { summary, access = 'ready', status = 200, otherStatuses = [] } = route;
  const responses = { default: describeResponse(convert, 'A refusal', errorShape) };
  for (const success of [status, ...otherStatuses]) {
    responses[success] = describeResponse(convert, STATUS_CODES[success], route.reply);
  }
  return {
    summary,
    description: WHO_MAY_CALL[access],
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...describeParameters(convert, 'path', route.params),
      ...describeParameters(convert, 'query', route.query),
    ],
    requestBody: describeBody(convert, route),
    responses,
  };
}

/** The OpenAPI 3.1 document of every route that a feature declares. */
export function describeApi(ctx) {
  const convert = createConverter();
  const paths = {};
  for (const route of routesOf(ctx)) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeRoute(convert, route) };
  }
  const { version } = JSON.parse(readFileSync(PACKAGE_FILE));
  return {
    openapi: '3.1.0',
    info: { title: 'Profile Chat', version },
    paths,
    components: {
      schemas: convert.components,
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
