import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|testing)\/|\.test\./;

/** Each of these libraries ships several builds, of which a bundle must hold one. */
const LIBRARY_BUILDS = [/\/react-hook-form\/dist\//, /\/rtk-query\./];

const [sourceMapPath] = process.argv.slice(2);
const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sources = sections.flatMap((section) => section.map.sources);
const projectSources = sources.filter((source) => !source.includes('node_modules/'));

assert(
  projectSources.some((source) => source.endsWith('src/ThrumApp.tsx')),
  `${sourceMapPath} does not list the app's modules`,
);
assert.deepEqual(
  projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
  [],
);
for (const pattern of LIBRARY_BUILDS) {
  const builds = sources.filter((source) => pattern.test(source));
  assert.equal(builds.length, 1, `${pattern} must match one module, matched ${builds.join(', ')}`);
}
console.log(`${sourceMapPath}: ${projectSources.length} project modules, none from dev/`);
