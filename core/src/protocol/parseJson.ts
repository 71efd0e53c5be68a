import type { z } from 'zod';

export type Parsed<T> =
  | { readonly ok: true; readonly value: T }
  | { readonly ok: false; readonly problem: string; readonly path: readonly PropertyKey[] };

/** Reads JSON text against a schema. A failure names the first field that is wrong. */
export function parseJson<Schema extends z.ZodType>(text: string, schema: Schema): Parsed<z.output<Schema>> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { ok: false, problem: 'not valid JSON', path: [] };
  }
  const result = schema.safeParse(json);
  if (result.success) return { ok: true, value: result.data };
  const { path = [], message = 'not valid' } = result.error.issues[0] ?? {};
  return { ok: false, problem: path.length > 0 ? `${path.join('.')}: ${message}` : message, path };
}
