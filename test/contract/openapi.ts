import { readFileSync } from 'node:fs';

import Ajv from 'ajv';
import { parse } from 'yaml';

const document = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(document, 'openapi');

export interface Operation {
  method: string;
  path: string;
  requiresToken: boolean;
}

export const OPERATIONS: Operation[] = Object.entries<Record<string, { security?: unknown }>>(
  document.paths,
).flatMap(([path, item]) =>
  Object.entries(item)
    .filter(([key]) => key !== 'parameters')
    .map(([method, { security }]) => ({ method: method.toUpperCase(), path, requiresToken: !security })),
);

/** Throws unless the OpenAPI file declares the response's status, media type and body. */
export function validateResponse(method: string, url: string, response: Response, body: unknown): void {
  const path = new URL(url).pathname.replace(/^\/audio\/.*/, '/audio/{id}');
  const { responses } = document.paths[path][method.toLowerCase()];
  const key = response.ok ? String(response.status) : 'default';
  if (!responses[key]) throw new Error(`${method} ${path} does not declare status ${response.status}`);

  const pointer =
    responses[key].$ref ?? `#/paths/${encodeSegment(path)}/${method.toLowerCase()}/responses/${key}`;
  const { content } = responses[key].$ref
    ? document.components.responses[pointer.split('/').pop()]
    : responses[key];
  const mediaType = response.headers.get('content-type')?.split(';')[0] ?? '';
  if (content && !content[mediaType]) throw new Error(`${method} ${path} does not declare ${mediaType}`);
  if (mediaType === 'application/json')
    validateValue(`${pointer}/content/${encodeSegment(mediaType)}/schema`, body);
}

export function validateValue(pointer: string, value: unknown): void {
  if (!ajv.validate(`openapi${pointer}`, value)) {
    throw new Error(`${JSON.stringify(value)} violates ${pointer}: ${ajv.errorsText()}`);
  }
}

function encodeSegment(segment: string): string {
  return encodeURIComponent(segment.replaceAll('/', '~1'));
}
