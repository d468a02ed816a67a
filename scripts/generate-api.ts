/**
 * Writes the app's API types and field limits from server/openapi.json.
 * With --check, writes nothing and fails when a generated file is stale.
 */
import { readFileSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const OPENAPI_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'src/apis/schema.ts';
const CONSTRAINTS_PATH = 'src/apis/constraints.ts';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const openApiText = readFileSync(OPENAPI_PATH, 'utf8');
const schemas: Record<string, JsonSchema> = JSON.parse(openApiText).components.schemas;

/** Follows references, and the `anyOf` that an optional field has around its limits. */
function getLimits(schema: JsonSchema): object {
  const referencedSchema = schemas[schema.$ref?.replace('#/components/schemas/', '') ?? ''];
  const nestedSchemas = referencedSchema ? [referencedSchema] : (schema.anyOf ?? []);
  const ownLimits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  return Object.assign(Object.fromEntries(ownLimits), ...nestedSchemas.map(getLimits));
}

/** Maps each schema, and leaves out those whose result is empty. */
function mapSchemas(
  schemasByName: Record<string, JsonSchema>,
  mapSchema: (schema: JsonSchema) => object,
): object {
  const entries = Object.entries(schemasByName)
    .map(([name, schema]) => [name, mapSchema(schema)] as const)
    .filter(([, result]) => Object.keys(result).length > 0);
  return Object.fromEntries(entries);
}

async function generateConstraints(): Promise<string> {
  const constraints = mapSchemas(schemas, (schema) =>
    mapSchemas(schema.properties ?? {}, getLimits),
  );
  return format(`${HEADER}export const constraints = ${JSON.stringify(constraints)} as const;`, {
    ...(await resolveConfig(CONSTRAINTS_PATH)),
    filepath: CONSTRAINTS_PATH,
  });
}

async function generateSchema(): Promise<string> {
  // A request may omit a field that has a default.
  return HEADER + astToString(await generateTypes(openApiText, { defaultNonNullable: false }));
}

async function generateApiFiles(): Promise<void> {
  const contentsByPath = {
    [SCHEMA_PATH]: await generateSchema(),
    [CONSTRAINTS_PATH]: await generateConstraints(),
  };
  for (const [path, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale: run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void generateApiFiles();
