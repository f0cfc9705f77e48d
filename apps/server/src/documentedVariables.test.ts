import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { serverVariables } from './configuration';

/** Each adapter exports its variables as `<name>Variables`, and `main.ts` reads their union. */
const adapters = import.meta.glob(['./adapters/*.ts', '!**/*.test.ts'], { eager: true });
const variables: v.ObjectEntries = Object.values(adapters)
  .flatMap((adapter) => Object.entries(adapter))
  .filter(([exportName]) => exportName.endsWith('Variables'))
  .reduce((union, [, adapterVariables]) => ({ ...union, ...adapterVariables }), serverVariables);

const allNames = Object.keys(variables).sort();
const optionalNames = allNames.filter((name) => v.is(variables[name], undefined));

function readNames(repositoryPath: string, pattern: RegExp) {
  const text = readFileSync(new URL(`../../../${repositoryPath}`, import.meta.url), 'utf8');
  return [...text.matchAll(pattern)].map(([, name]) => name).sort();
}

test('.env.example lists exactly the variables that the server reads', () => {
  expect(readNames('.env.example', /^(?:# )?(\w+)=/gm)).toEqual(allNames);
});

test('.env.example comments out exactly the optional variables', () => {
  expect(readNames('.env.example', /^# (\w+)=/gm)).toEqual(optionalNames);
});

test('the deployment page describes exactly the variables that the server reads', () => {
  expect(readNames('docs/deployment.md', /^\| `([A-Z_]+)`/gm)).toEqual(allNames);
});
