import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|testing)\/|\.test\./;

const [sourceMapPath] = process.argv.slice(2);
const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const projectSources = sections
  .flatMap((section) => section.map.sources)
  .filter((source) => !source.includes('node_modules/'));

assert(
  projectSources.some((source) => source.endsWith('src/ThrumApp.tsx')),
  `${sourceMapPath} does not list the app's modules`,
);
assert.deepEqual(
  projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
  [],
);
console.log(`${sourceMapPath}: ${projectSources.length} project modules, none from dev/`);
