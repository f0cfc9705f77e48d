// Fails when a catalog is out of date with the source, or lacks a translation.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const CATALOG_DIRECTORY = 'src/i18n/locales';

function readCatalogs(): Map<string, string> {
  const fileNames = readdirSync(CATALOG_DIRECTORY);
  return new Map(
    fileNames.map((name) => [name, readFileSync(join(CATALOG_DIRECTORY, name), 'utf8')]),
  );
}

const previousCatalogs = readCatalogs();
execSync('lingui extract --clean && lingui compile --strict', { stdio: 'inherit' });

const staleFileNames = [...readCatalogs()]
  .filter(([name, content]) => previousCatalogs.get(name) !== content)
  .map(([name]) => name);
if (staleFileNames.length > 0) {
  console.error(`These catalogs were stale and are now updated: ${staleFileNames.join(', ')}`);
  process.exit(1);
}
