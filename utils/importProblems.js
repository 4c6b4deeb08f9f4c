import i18n from '../localization/i18n';
import { groupByKey } from './grouping';

const MAX_LISTED_ROWS = 10;

const t = i18n.getFixedT(null, 'employerImport');

// A problem without a row, such as an ignored sheet, is identified only by its value.
function getGroupKey({ code, column, row, value }) {
  return JSON.stringify([code, column, row === null ? value : null]);
}

function describeOtherRows(rowNumbers) {
  const rows = rowNumbers.slice(0, MAX_LISTED_ROWS).join(', ');
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROWS;
  return unlistedCount > 0
    ? t('otherRowsCapped', { rows, unlistedCount })
    : t('otherRows', { rows, count: rowNumbers.length });
}

function describeGroup([{ code, row, column, value }, ...otherProblems]) {
  const translatePart = (part) =>
    t([`problems.${code}.${part}`, `problems.unknown.${part}`], {
      column,
      value,
      context: column === null ? 'noColumn' : undefined,
    });
  const cause = translatePart('cause');
  const advice = translatePart('advice');
  const otherRows = otherProblems.map((problem) => problem.row);

  return {
    title: row === null ? cause : t('rowProblem', { row, cause }),
    body: otherRows.length === 0 ? advice : `${advice} ${describeOtherRows(otherRows)}`,
  };
}

/** Returns one `{ key, title, body }` for each kind of error or warning in each column. */
export function describeProblems(problems) {
  const groupsByKey = groupByKey(problems, getGroupKey);
  return [...groupsByKey].map(([key, group]) => ({ key, ...describeGroup(group) }));
}
