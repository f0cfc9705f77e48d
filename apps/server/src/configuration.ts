import * as v from 'valibot';

export const requiredTextSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));

export const httpUrlSchema = v.pipe(
  v.string(),
  v.url('must be a URL'),
  v.regex(/^https?:\/\//, 'must use the http: or https: scheme'),
  v.transform((url) => url.replace(/\/$/, '')),
);

const integerSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,9}$/, 'must be a non-negative integer'),
  v.transform(Number),
);

/** A PEM value whose line breaks may be written as `\n`. */
export const pemSchema = v.pipe(
  v.string(),
  v.includes('-----BEGIN', 'must be PEM-encoded'),
  v.transform((pem) => pem.replaceAll('\\n', '\n')),
);

export const serverVariables = {
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(?:ql)?:/, 'must use the postgres: scheme')),
  SESSION_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
  PUBLIC_BASE_URL: httpUrlSchema,
  GOOGLE_WEB_CLIENT_ID: requiredTextSchema,
  HOST: v.optional(requiredTextSchema, '0.0.0.0'),
  PORT: v.optional(integerSchema, '3000'),
  TRUSTED_PROXY_COUNT: v.optional(integerSchema, '0'),
};

/** The parsed values of a set of environment variables. */
export type Configuration<Variables extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Variables, undefined>
>;

export class ConfigurationError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function readConfiguration<Variables extends v.ObjectEntries>(
  variables: Variables,
  environment: NodeJS.ProcessEnv,
): Configuration<Variables> {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = v.safeParse(
    v.object(variables, 'is not set'),
    Object.fromEntries(definedEntries),
    {
      abortPipeEarly: true,
    },
  );
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue) ?? ''} ${issue.message}`);
  throw new ConfigurationError(['Invalid configuration:', ...lines].join('\n'));
}
