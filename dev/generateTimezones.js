// Writes the time zone picker's list, which Hermes cannot produce: it lacks Intl.supportedValuesOf.
// Run `node dev/generateTimezones.js` from the repository root after a tz database release.

const { readFileSync, writeFileSync } = require('node:fs');

const ZONE_TABLE_PATH = '/usr/share/zoneinfo/zone.tab';
const OUTPUT_PATH = 'constants/timezones.json';

function getCommonName(timeZone) {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;
}

const timezones = readFileSync(ZONE_TABLE_PATH, 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map((line) => line.split('\t')[2])
  .sort();

const timezonesByName = {};
for (const timezone of timezones) {
  (timezonesByName[getCommonName(timezone)] ??= []).push(timezone);
}
const entries = Object.keys(timezonesByName)
  .sort()
  .map((commonName) => [commonName, timezonesByName[commonName].join(' ')]);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
