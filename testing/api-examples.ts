import { apiMock } from "./api-mock";
import openApi from "../server/openapi.json";

export const EXAMPLE_ID = "0b1f6c1e-5d0a-4c57-9f0e-2f4a8a3c7d11";

type Schema = {
  $ref?: string;
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
};
type Operation = { responses: Record<string, { content?: Record<string, { schema?: Schema }> }> };

const SCHEMAS = openApi.components.schemas as Record<string, Schema>;
const PATHS = openApi.paths as Record<string, { get?: Operation }>;

const STRINGS_BY_FORMAT: Record<string, string> = {
  uuid: EXAMPLE_ID,
  date: "2026-06-01",
  time: "10:00:00",
  "date-time": "2026-06-01T10:00:00Z",
};
/** Properties with a constraint that their schema does not state. */
const VALUES_BY_PROPERTY_NAME: Record<string, unknown> = {
  nextCursor: null,
  postcode: "50667",
  websiteUrl: "https://example.com/",
};

/** `parentRefs` holds the enclosing schemas. A recursive property, such as a parent, is `null`. */
function createValue(schema: Schema, name: string, parentRefs: string[]): unknown {
  const { $ref, properties = {} } = schema;
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? [];
  if (name in VALUES_BY_PROPERTY_NAME) return VALUES_BY_PROPERTY_NAME[name];
  if (firstVariant) return createValue(firstVariant, name, parentRefs);
  if ($ref && parentRefs.includes($ref)) return null;
  if ($ref) return createValue(SCHEMAS[$ref.split("/").at(-1)!]!, name, [...parentRefs, $ref]);

  switch (schema.type) {
    case "object":
      return Object.fromEntries(
        Object.entries(properties).map(([key, value]) => [
          key,
          createValue(value, key, parentRefs),
        ]),
      );
    case "array":
      return [createValue(schema.items!, name, parentRefs)];
    case "string":
      return schema.const ?? schema.enum?.[0] ?? STRINGS_BY_FORMAT[schema.format ?? ""] ?? name;
    case "boolean":
      return name.startsWith("can");
    default:
      return 1;
  }
}

/** Creates an instance of the OpenAPI schema `schemaName`, with every optional property set. */
export function createExample<Value>(schemaName: string): Value {
  return createValue({ $ref: schemaName }, schemaName, []) as Value;
}

/** Answers every GET request that has no earlier handler with an example of its response schema. */
export function mockExampleResponses(): void {
  // A fixed path, such as /listings/count, must precede the path with a parameter in its position.
  for (const path of Object.keys(PATHS).sort()) {
    const schema = PATHS[path]?.get?.responses["200"]?.content?.["application/json"]?.schema;
    const urlPattern = new RegExp(`^${path.replace(/\{\w+\}/g, "[^/?]+")}(\\?|$)`);
    if (schema) apiMock.onGet(urlPattern).reply(() => [200, createValue(schema, path, [])]);
  }
}
