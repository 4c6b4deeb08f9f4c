// A block is a grid of consecutively numbered booths:
// `{ rectangle, rowCount, columnCount, firstCode, startCorner, direction }`.

import {
  generateBoothCodes,
  getBoothSortKey,
  hasBoothNumber,
  incrementBoothCode,
  normalizeBoothCode,
  splitBoothCodes,
} from './boothCodes';
import { getUnplacedBooths } from './planBooths';
import { getBoundingRectangle } from './planGeometry';

export const START_CORNERS = {
  topLeft: { startsRight: false, startsBottom: false },
  topRight: { startsRight: true, startsBottom: false },
  bottomLeft: { startsRight: false, startsBottom: true },
  bottomRight: { startsRight: true, startsBottom: true },
};

export const DIRECTIONS = {
  rows: { isRowMajor: true, isAlternating: false },
  alternatingRows: { isRowMajor: true, isAlternating: true },
  columns: { isRowMajor: false, isAlternating: false },
  alternatingColumns: { isRowMajor: false, isAlternating: true },
};

const DEFAULT_FIRST_CODE = 'A01';
// The gap between neighbors, as a fraction of a cell's shorter side.
const GAP_RATIO = 0.06;

function getGridPosition({ rowCount, columnCount, startCorner, direction }, index) {
  const { isRowMajor, isAlternating } = DIRECTIONS[direction];
  const { startsRight, startsBottom } = START_CORNERS[startCorner];
  const lineLength = isRowMajor ? columnCount : rowCount;
  const lineIndex = Math.floor(index / lineLength);
  const isReversed = isAlternating && lineIndex % 2 === 1;
  const offset = isReversed ? lineLength - 1 - (index % lineLength) : index % lineLength;
  const [row, column] = isRowMajor ? [lineIndex, offset] : [offset, lineIndex];
  return {
    row: startsBottom ? rowCount - 1 - row : row,
    column: startsRight ? columnCount - 1 - column : column,
  };
}

/** Returns the block's cells in numbering order, each `{ code, row, column, rectangle }`. */
export function computeBlockCells(block) {
  const { rectangle, rowCount, columnCount, firstCode } = block;
  const gap = Math.floor(GAP_RATIO * Math.min(rectangle.w / columnCount, rectangle.h / rowCount));
  const columnPitch = (rectangle.w + gap) / columnCount;
  const rowPitch = (rectangle.h + gap) / rowCount;
  const w = Math.max(1, Math.floor(columnPitch - gap));
  const h = Math.max(1, Math.floor(rowPitch - gap));

  return generateBoothCodes(firstCode, rowCount * columnCount).map((code, index) => {
    const { row, column } = getGridPosition(block, index);
    const x = rectangle.x + Math.floor(column * columnPitch);
    const y = rectangle.y + Math.floor(row * rowPitch);
    return { code, row, column, rectangle: { x, y, w, h } };
  });
}

function isContiguous(cells) {
  const { w, h } = getBoundingRectangle(
    cells.map(({ row, column }) => ({ x: column, y: row, w: 1, h: 1 })),
  );
  return w * h === cells.length;
}

/**
 * Returns `{ employer, cells, rectangle }` for each employer with a code among `cells`. One with
 * several codes spans them, or takes the first if spanning them would cover another booth.
 */
export function matchBlockCells(cells, employers) {
  const cellsByCode = new Map(cells.map((cell) => [normalizeBoothCode(cell.code), cell]));

  return employers.flatMap((employer) => {
    const codes = new Set(splitBoothCodes(employer.boothCode).map(normalizeBoothCode));
    const ownCells = [...codes].flatMap((code) => cellsByCode.get(code) ?? []);
    if (ownCells.length === 0) return [];
    const spannedCells = isContiguous(ownCells) ? ownCells : [ownCells[0]];
    const rectangle = getBoundingRectangle(spannedCells.map((cell) => cell.rectangle));
    return { employer, cells: spannedCells, rectangle };
  });
}

/** Returns the shapes of a block's preview, in which a cell without an employer is vacant. */
export function createBlockShapes(cells, matches) {
  const employersByCell = new Map(
    matches.flatMap((match) => match.cells.map((cell) => [cell, match.employer])),
  );
  return cells.map((cell) => ({
    id: `cell-${cell.row}-${cell.column}`,
    ...cell.rectangle,
    code: cell.code,
    name: employersByCell.get(cell)?.name ?? '',
    appearance: employersByCell.has(cell) ? 'matched' : 'vacant',
  }));
}

/**
 * Returns the likely first code of the next block. The numbering of `previousBlock` continues if
 * that reaches the next unplaced booth, so a vacant first booth does not shift the whole block.
 */
export function suggestFirstCode(booths, previousBlock) {
  const unplacedCodes = getUnplacedBooths(booths)
    .map((booth) => splitBoothCodes(booth.code)[0] ?? '')
    .filter(hasBoothNumber);
  if (!previousBlock) return unplacedCodes[0] ?? DEFAULT_FIRST_CODE;

  const { firstCode, rowCount, columnCount } = previousBlock;
  const cellCount = rowCount * columnCount;
  const continuedCode = incrementBoothCode(firstCode, cellCount);
  const continuedKeys = generateBoothCodes(continuedCode, cellCount).map(getBoothSortKey);
  const nextCode =
    unplacedCodes.find((code) => getBoothSortKey(code) >= continuedKeys[0]) ?? unplacedCodes[0];
  return !nextCode || continuedKeys.includes(getBoothSortKey(nextCode)) ? continuedCode : nextCode;
}
