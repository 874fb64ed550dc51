import { z } from 'zod';
import { errorSchema } from './errors.ts';
import { hasBody, PATH_PARAMETER, type Route } from './route.ts';
import { routes } from './routes.ts';

type Schema = z.core.JSONSchema.BaseSchema;

const VIDEO = { content: { 'video/*': { schema: { type: 'string', format: 'binary' } } } };

function schemaOf(schema: z.ZodType): Schema {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });
}

function json(schema: Schema): object {
  return { content: { 'application/json': { schema } } };
}

function operationOf(operationId: string, route: Route): object {
  const { properties = {}, required = [] } = schemaOf(route.input);
  const placeOf = (name: string): string => {
    if (route.path.includes(`:${name}`)) return 'path';
    return hasBody(route) ? 'body' : 'query';
  };
  const fields = Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    in: placeOf(name),
    required: required.includes(name),
  }));
  const inBody = fields.filter(field => field.in === 'body');
  const body: Schema = {
    type: 'object',
    properties: Object.fromEntries(inBody.map(({ name, schema }) => [name, schema])),
    required: inBody.some(field => field.required)
      ? required.filter(name => placeOf(name) === 'body')
      : undefined,
  };

  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: fields.filter(field => field.in !== 'body'),
    ...(inBody.length > 0 && { requestBody: json(body) }),
    ...(route.takesFile && { requestBody: VIDEO }),
    responses: {
      200: { description: 'Done', ...(route.givesFile ? VIDEO : json(schemaOf(route.reply))) },
      default: { description: 'Refused or failed', ...json(schemaOf(errorSchema)) },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Rung', version: '1.1.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
