import type { FakeServices } from '@Dev/fakes/createFakeServices';

import openApiDocument from '../../server/openapi.json';

export const UNKNOWN_ENUM_VALUE = 'future_value';

interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  enum?: unknown[];
  items?: Schema;
  properties?: Record<string, Schema>;
  [keyword: string]: unknown;
}

interface Operation {
  responses: { 200: { content: Record<string, { schema?: Schema }> } };
}

const SCHEMAS: Record<string, Schema> = openApiDocument.components.schemas;
const PATHS: Record<string, Record<string, Operation>> = openApiDocument.paths;

function findResponseSchema({ url, method }: Request): Schema | undefined {
  const [, operations] =
    Object.entries(PATHS).find(([template]) =>
      new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(new URL(url).pathname),
    ) ?? [];
  return operations?.[method.toLowerCase()]?.responses[200].content['application/json']?.schema;
}

function replaceEnums(value: unknown, schema: Schema | undefined, keptFields: string[]): unknown {
  if (!schema || value === null) return value;
  // The first member of a nullable type is the type itself.
  const target = schema.anyOf?.[0] ?? SCHEMAS[schema.$ref?.split('/').pop() ?? ''];
  if (target) return replaceEnums(value, target, keptFields);
  if (schema.enum) return UNKNOWN_ENUM_VALUE;
  if (Array.isArray(value))
    return value.map((item) => replaceEnums(item, schema.items, keptFields));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, fieldValue]) => [
      name,
      keptFields.includes(`${schema.title}.${name}`)
        ? fieldValue
        : replaceEnums(fieldValue, schema.properties?.[name], keptFields),
    ]),
  );
}

/** Replaces every enum value in every response, except in `keptFields` ("Schema.property"). */
export function injectUnknownEnums({ http }: FakeServices, keptFields: string[]): void {
  const fetchOriginal = http.fetch;
  http.fetch = async (request) => {
    const response = await fetchOriginal(request);
    const schema = findResponseSchema(request);
    if (!response.ok || !schema) return response;
    return new Response(JSON.stringify(replaceEnums(await response.json(), schema, keptFields)));
  };
}
