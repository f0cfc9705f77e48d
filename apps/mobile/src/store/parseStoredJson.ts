import * as v from 'valibot';

/** Returns `null` when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
