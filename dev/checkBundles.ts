/** Fails if a production bundle contains anything from dev/ or test/, and prints each bundle's size. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ID } from './addresses';
import { DEV_PASSWORD } from './seed/accounts';

const BUNDLE_DIRECTORIES = [
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
  'functions/lib',
];
const DEV_SOURCE_PATH = /^[./]*(dev|test)\/|node_modules\/(react-native-web|stepwell-dev-)/;

function checkBundle(directory: string): void {
  const fileName = readdirSync(directory).find((name) => name.endsWith('.js'));
  if (!fileName) throw new Error(`directory ${directory} contains no bundle`);
  const path = join(directory, fileName);
  const bundle = readFileSync(path);
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };

  const findings = [
    ...sources.filter((source) => DEV_SOURCE_PATH.test(source)),
    ...[PROJECT_ID, DEV_PASSWORD].filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`${path} contains development code: ${findings.join(', ')}`);
  }
  console.log(
    `${directory}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(2)} MB, no development code`
  );
}

BUNDLE_DIRECTORIES.forEach(checkBundle);
