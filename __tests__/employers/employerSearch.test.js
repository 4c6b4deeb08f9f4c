import { buildEmployer } from '../../test/records';
import { createSearchIndex } from '../../utils/employerSearch';

function searchNames(employerFields, searchText) {
  const searchIndex = createSearchIndex(employerFields.map(buildEmployer));
  return searchIndex.searchEmployers(searchText).map((employer) => employer.name);
}

it.each([
  ['lumiere', 'Lumière'],
  ['LUMIÈRE', 'Lumiere'],
  ['orsted', 'Ørsted'],
  ['loreal', "L'Oréal"],
  ['l’oreal', "L'Oréal"],
  ['at&t', 'AT&T'],
  ['att', 'AT & T'],
  ['coca cola', 'The Coca-Cola Company'],
  ['jpmorgan', 'J.P. Morgan'],
  ['soft', 'Microsoft'],
  ['capital lum', 'Lumière Capital'],
  ['索尼', '索尼集团'],
])('finds by "%s" the name %s', (searchText, name) => {
  expect(searchNames([{ name: 'Zed' }, { name }], searchText)).toEqual([name]);
});

it.each([
  ['c7', { boothCode: 'C07' }],
  ['C07', { boothCode: 'C7' }],
  ['c7', { boothCode: 'C-007' }],
  ['c0', { boothCode: 'C07' }],
  ['b14', { boothCode: 'B13, B14' }],
  ['b4', { boothCode: 'B03,B04' }],
  ['fin', { industries: ['Energy', 'Finance'] }],
  ['civil eng', { majors: ['Civil Engineering'] }],
  ['analyst', { jobTitles: ['Data Analyst'] }],
  ['resume', { description: 'Bring your résumé.' }],
  ['ecommerce', { description: 'An e-commerce platform.' }],
  ['commerce', { description: 'An e-commerce platform.' }],
  ['lumen finance', { industries: ['Finance'] }],
])('finds by "%s" the employer with %j', (searchText, fields) => {
  expect(searchNames([{ name: 'Zed' }, { name: 'Lumen', ...fields }], searchText)).toEqual([
    'Lumen',
  ]);
});

it.each([
  ['art', { description: 'A startup.' }],
  ['c17', { boothCode: 'C107' }],
  ['finance nursing', { industries: ['Finance'] }],
])('does not find by "%s" the employer with %j', (searchText, fields) => {
  expect(searchNames([fields], searchText)).toEqual([]);
});

it('lists name matches before keyword and description matches', () => {
  const employers = [
    { name: 'Alder', description: 'We store energy.' },
    { name: 'Birch', industries: ['Energy'] },
    { name: 'Cedar Energy' },
    { name: 'Energy Works' },
  ];

  expect(searchNames(employers, 'energy')).toEqual([
    'Energy Works',
    'Cedar Energy',
    'Birch',
    'Alder',
  ]);
});

it('lists the exact booth before the booths that start like it', () => {
  const employers = [
    { name: 'Acme', boothCode: 'B12' },
    { name: 'Zed', boothCode: 'B01' },
  ];

  expect(searchNames(employers, 'b1')).toEqual(['Zed', 'Acme']);
});

it.each(['', '   ', '(*'])('returns every employer for "%s"', (searchText) => {
  expect(searchNames([{ name: 'Acme' }, { name: 'Zed' }], searchText)).toEqual(['Acme', 'Zed']);
});

it('finds the employers that no batch has indexed yet', () => {
  const employers = [buildEmployer(), buildEmployer(), buildEmployer()];
  const searchIndex = createSearchIndex(employers);

  searchIndex.indexBatch(1);

  expect(searchIndex.searchEmployers('halcyon')).toEqual(employers);
});

it('reports the index complete with its last batch', () => {
  const searchIndex = createSearchIndex([buildEmployer(), buildEmployer(), buildEmployer()]);

  expect([searchIndex.indexBatch(2), searchIndex.indexBatch(2)]).toEqual([false, true]);
});

it.each([
  [0, ['']],
  [1, ['w', 'wa', 'war']],
])('reads a description %i times for the searches %j', (expectedReadCount, searchTexts) => {
  const readDescription = jest.fn(() => 'Warehouse arms.');
  const employer = Object.defineProperty(buildEmployer(), 'description', { get: readDescription });
  const searchIndex = createSearchIndex([employer]);

  for (const searchText of searchTexts) searchIndex.searchEmployers(searchText);

  expect(readDescription).toHaveBeenCalledTimes(expectedReadCount);
});
