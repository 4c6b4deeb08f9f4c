import { expect, test } from '../support/app';
import { findFair, runPython } from '../support/server';

test('the demo data is installed', async () => {
  runPython('-m', 'dev.prepare');

  expect(await findFair('Spring Engineering Fair')).toBeDefined();
});
