import * as fc from 'fast-check';
import { POSITION_TYPES } from '../../constants/positionTypes';
import { buildEmployer } from '../../test/records';
import {
  FILTER_GROUPS,
  filterEmployers,
  NO_FILTERS,
  WORK_AUTHORIZATIONS,
} from '../../utils/employerFilters';
import { buildFilterOptions, listGroupValues } from '../../utils/filterOptions';

const DIRECTORY = [
  { name: 'Alder', industries: ['Energy'], majors: ['Physics'], sponsorsVisa: true },
  { name: 'Birch', industries: ['finance'], majors: ['Économie'], acceptsOptCpt: true },
  { name: 'Cedar', industries: ['Software', 'Finance'], majors: [], positionTypes: ['coop'] },
].map(buildEmployer);

function filterNames(filters, favorites = []) {
  return filterEmployers(DIRECTORY, { ...NO_FILTERS, ...filters }, favorites).map(
    ({ name }) => name,
  );
}

function getOptions(directory, group, filters) {
  return buildFilterOptions({
    group,
    groupValues: listGroupValues(directory, group),
    searchResults: directory,
    filters: { ...NO_FILTERS, ...filters },
    favorites: [],
  });
}

it('combines the values of one group with OR', () => {
  expect(filterNames({ industries: ['Energy', 'Software'] })).toEqual(['Alder', 'Cedar']);
});

it('combines groups with AND', () => {
  expect(filterNames({ industries: ['Finance'], positionTypes: ['coop'] })).toEqual(['Cedar']);
});

it('matches a value in any letter case', () => {
  expect(filterNames({ industries: ['Finance'] })).toEqual(['Birch', 'Cedar']);
});

it('matches every major for an employer that lists none', () => {
  expect(filterNames({ majors: ['Physics'] })).toEqual(['Alder', 'Cedar']);
});

it('matches no industry for an employer that lists none', () => {
  const filters = { ...NO_FILTERS, industries: ['Energy'] };

  expect(filterEmployers([buildEmployer({ industries: [] })], filters, [])).toEqual([]);
});

it.each([
  [['sponsorsVisa'], ['Alder']],
  [['acceptsOptCpt'], ['Birch']],
  [WORK_AUTHORIZATIONS, ['Alder', 'Birch']],
])('keeps for the work authorizations %j the employers %j', (workAuthorizations, expectedNames) => {
  expect(filterNames({ workAuthorizations })).toEqual(expectedNames);
});

it('keeps only favorites when isFavoritesOnly is set', () => {
  const favorites = [{ employerId: DIRECTORY[1].id }];

  expect(filterNames({ isFavoritesOnly: true }, favorites)).toEqual(['Birch']);
});

it('offers each industry once, the most frequent first', () => {
  expect(listGroupValues(DIRECTORY, 'industries')).toEqual(['Finance', 'Energy', 'Software']);
});

it('offers majors in alphabetical order', () => {
  expect(listGroupValues(DIRECTORY, 'majors')).toEqual(['Économie', 'Physics']);
});

it('offers a selected value that no employer lists anymore', () => {
  const options = getOptions(DIRECTORY, 'industries', { industries: ['Mining'] });

  expect(options).toContainEqual({ value: 'Mining', count: 0, isSelected: true });
});

it('counts for each option the employers that selecting it alone in its group would list', () => {
  const listFields = {
    industries: fc.subarray(['Energy', 'Finance', 'finance', 'Software']),
    majors: fc.subarray(['Biology', 'History', 'Physics']),
    positionTypes: fc.subarray(POSITION_TYPES),
  };
  const employer = fc.record({
    ...listFields,
    sponsorsVisa: fc.boolean(),
    acceptsOptCpt: fc.boolean(),
  });
  const selection = fc.record({
    ...listFields,
    workAuthorizations: fc.subarray(WORK_AUTHORIZATIONS),
  });

  const property = fc.property(
    fc.array(employer),
    selection,
    fc.constantFrom(...FILTER_GROUPS),
    (directory, filters, group) => {
      for (const { value, count } of getOptions(directory, group, filters)) {
        expect(filterEmployers(directory, { ...filters, [group]: [value] }, [])).toHaveLength(
          count,
        );
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
