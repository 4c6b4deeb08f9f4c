// Checks the bundles that `npm run build` wrote: their size and the modules that they contain.

const assert = require('node:assert');
const fs = require('node:fs');

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|__tests__|benchmarks)\//;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

for (const platform of ['android', 'ios']) {
  const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const { size } = fs.statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);

  assert(size < MAX_BYTECODE_BYTES, `${bundlePath} has ${size} bytes, limit ${MAX_BYTECODE_BYTES}`);
  assert(sources.includes('/App.js'), `${bundlePath}.map has no root-relative source /App.js`);
  assert.deepStrictEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${size} bytes of Hermes bytecode, no development module`);
}
