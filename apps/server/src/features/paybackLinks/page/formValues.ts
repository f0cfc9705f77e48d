import type { Request } from 'express';
import * as v from 'valibot';

const textSchema = v.fallback(v.string(), '');
const formValuesSchema = v.object({ action: textSchema, date: textSchema, message: textSchema });

/** What the visitor submitted, unvalidated, so that a page can show it again. */
export type FormValues = v.InferOutput<typeof formValuesSchema>;

/** Returns `null` for a request without a parsed body. */
export function readFormValues(request: Request): FormValues | null {
  return v.parse(v.fallback(v.nullable(formValuesSchema), null), request.body);
}
