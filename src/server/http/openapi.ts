// untranslated file: the API's description is for programmers
import * as z from 'zod';
import { type Endpoint, FileReply, NoReply } from '../../contract/endpoint.ts';
import { ProblemBody } from '../../contract/problem.ts';

type Json = Record<string, unknown>;

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _, ...json } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return json;
}

function parametersOf(place: 'path' | 'query', schema: z.ZodObject | undefined): Json[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = schemaOf(schema, 'input');
  return Object.entries(properties).map(([name, json]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: json,
  }));
}

function requestOf({ body, upload }: Endpoint): Json | undefined {
  if (body) return { required: true, content: { 'application/json': { schema: schemaOf(body, 'input') } } };
  if (!upload) return undefined;
  const file = { type: 'string', format: 'binary', description: `At most ${upload.maxBytes} bytes` };
  const schema = { type: 'object', properties: { file }, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successOf({ reply }: Endpoint): Json {
  if (reply === NoReply) return { 204: { description: 'Done' } };
  if (reply === FileReply) return { 200: { description: 'The file', content: { '*/*': {} } } };
  return { 200: { description: 'Done', content: { 'application/json': { schema: schemaOf(reply, 'output') } } } };
}

function operationOf(endpoint: Endpoint): Json {
  const { access } = endpoint;
  const roles = typeof access === 'string' ? (access === 'admin' ? ['admin'] : []) : access;
  return {
    summary: endpoint.summary,
    security: access === 'public' ? [] : [{ bearer: roles }, ...(access === 'optional' ? [{}] : [])],
    parameters: [...parametersOf('path', endpoint.params), ...parametersOf('query', endpoint.query)],
    requestBody: requestOf(endpoint),
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Problem' } },
  };
}

export function describeApi(endpoints: Endpoint[], version: string): Json {
  const paths: Record<string, Json> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  const problem = { 'application/problem+json': { schema: schemaOf(ProblemBody, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Travel Assistant Chat', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Problem: { description: 'A refusal or a failure', content: problem } },
    },
  };
}
