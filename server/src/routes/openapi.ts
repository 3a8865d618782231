import manifest from '../../../package.json' with { type: 'json' };
import type { Access } from '../middleware/session';
import { takesBody, type Route } from './route';

interface ObjectSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const text = { type: 'string' };

const REFUSAL = {
  description: 'A refusal, worded in the language of Accept-Language.',
  content: {
    'application/json': {
      schema: {
        type: 'object',
        required: ['error'],
        properties: {
          error: {
            type: 'object',
            required: ['code', 'message'],
            properties: {
              code: text,
              message: text,
              fields: { type: 'object', additionalProperties: text },
            },
          },
        },
      },
    },
  },
};

function describeAccess(access: Access): object {
  const session = { session: [] };
  switch (access) {
    case 'anyone':
      return { description: 'Needs no session.', security: [] };
    case 'guest-or-user':
      return { description: 'Needs a session only for what is private.', security: [{}, session] };
    case 'signed-in':
      return { description: 'For any session, even with no role yet.', security: [session] };
    default:
      return { description: `For: ${access.join(', ')}.`, security: [session] };
  }
}

function describeInput(route: Route): object {
  const { properties = {}, required = [] }: ObjectSchema =
    route.input?.['~standard'].jsonSchema.input({ target: 'draft-2020-12' }) ?? {};
  const parameters: object[] = [];
  if (route.path.includes(':id')) {
    parameters.push({ name: 'id', in: 'path', required: true, schema: text });
  }
  if (route.method === 'POST') {
    parameters.push({ name: 'Idempotency-Key', in: 'header', schema: text });
  }
  if (route.input && takesBody(route)) {
    const mediaType = route.upload ? 'multipart/form-data' : 'application/json';
    const content = { [mediaType]: { schema: { type: 'object', properties, required } } };
    return { parameters, requestBody: { required: required.length > 0, content } };
  }
  for (const [name, schema] of Object.entries(properties)) {
    parameters.push({ name, in: 'query', required: required.includes(name), schema });
  }
  return { parameters };
}

export function describeApi(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const operations = (paths[route.path.replace(':id', '{id}')] ??= {});
    operations[route.method.toLowerCase()] = {
      summary: route.summary,
      tags: route.path.split('/').slice(1, 2),
      ...describeAccess(route.access),
      ...describeInput(route),
      responses: {
        '2XX': { description: 'The record or list, or 204 where there is nothing to return.' },
        default: { $ref: '#/components/responses/Refusal' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Chalet Stadium Booking',
      version: manifest.version,
      description: 'docs/api.md has the conventions, and the frames of the WebSocket at /ws.',
    },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: REFUSAL },
    },
  };
}
