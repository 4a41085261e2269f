/** Writes the zod schema of each JSON response in `server/openapi.json`. */

import { readFileSync, writeFileSync } from 'node:fs';

const INPUT_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'app/Api/Client/responseSchemas.generated.ts';

const HEADER = `// Generated from ${INPUT_PATH} by \`npm run api:generate\`. Do not edit.
import * as z from 'zod/mini';

const string = z.string();
const number = z.number();
const boolean = z.boolean();
const timestamp = string.check(z.refine((text) => !Number.isNaN(Date.parse(text))));`;

interface Schema {
  $ref?: string;
  type?: string;
  format?: string;
  default?: unknown;
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  responses: { 200?: { content?: { 'application/json'?: { schema: Schema } } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

const { paths, components }: OpenApiDocument = JSON.parse(readFileSync(INPUT_PATH, 'utf8'));
/** Insertion order puts each component after those that it references. */
const declarations = new Map<string, string>();
const visitedNames = new Set<string>();

const isNullType = ({ type }: Schema): boolean => type === 'null';

function printReference(reference: string): string {
  const name = reference.replace('#/components/schemas/', '');
  const identifier = `${name.replace(/\W/g, '')}Schema`;
  if (declarations.has(name)) return identifier;
  // A visited component without a declaration contains this reference.
  if (visitedNames.has(name)) return `z.lazy((): z.ZodMiniType => ${identifier})`;

  visitedNames.add(name);
  declarations.set(name, `const ${identifier} = ${printSchema(components.schemas[name])};`);
  return identifier;
}

function printUnion(members: Schema[]): string {
  const options = members.filter((member) => !isNullType(member)).map(printSchema);
  const union = options.length === 1 ? options.join() : `z.union([${options.join(', ')}])`;
  return members.some(isNullType) ? `z.nullable(${union})` : union;
}

function printProperty([name, schema]: [string, Schema]): string {
  // FastAPI omits `default: null`, so null is the default of every nullable field.
  const defaultValue = schema.default ?? (schema.anyOf?.some(isNullType) ? null : undefined);
  return defaultValue === undefined
    ? `  ${name}: ${printSchema(schema)},\n`
    : `  ${name}: z._default(${printSchema(schema)}, ${JSON.stringify(defaultValue)}),\n`;
}

function printSchema(schema: Schema = {}): string {
  const members = schema.anyOf ?? schema.oneOf;
  if (members) return printUnion(members);
  if (schema.$ref) return printReference(schema.$ref);

  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(printProperty);
      return `z.looseObject({\n${properties.join('')}})`;
    }
    case 'array':
      // Nested arrays hold coordinates, and validation time must not grow with the vertex count.
      return `z.array(${printSchema(schema.items?.type === 'array' ? {} : schema.items)})`;
    case 'string':
      // `enum` is ignored, so that an installed app accepts the values of a later server.
      return schema.format?.startsWith('date') ? 'timestamp' : 'string';
    case 'integer':
    case 'number':
      return 'number';
    case 'boolean':
      return 'boolean';
    default:
      return 'z.unknown()';
  }
}

const routeLines = Object.entries(paths).flatMap(([path, operations]) =>
  Object.values(operations).flatMap(({ responses }) => {
    const schema = responses[200]?.content?.['application/json']?.schema;
    return schema ? [`  '${path}': ${printSchema(schema)},\n`] : [];
  }),
);
const routeTable = `export const RESPONSE_SCHEMAS: Record<string, z.ZodMiniType> = {\n${routeLines.join('')}};\n`;

writeFileSync(OUTPUT_PATH, [HEADER, ...declarations.values(), routeTable].join('\n\n'));
