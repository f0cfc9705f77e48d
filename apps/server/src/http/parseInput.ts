import express from 'express';
import * as v from 'valibot';
import { HttpError } from './httpError';

/** The body parser of every JSON route except the sync push. */
export const readJsonBody = express.json({ limit: '32kb' });

/** Throws a 400 error that names the first invalid field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new HttpError(400, 'invalid_request', `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}
