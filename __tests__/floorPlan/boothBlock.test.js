import * as fc from 'fast-check';
import { buildEmployer } from '../../test/records';
import {
  computeBlockCells,
  DIRECTIONS,
  matchBlockCells,
  START_CORNERS,
  suggestFirstCode,
} from '../../utils/boothBlock';
import { groupBooths } from '../../utils/planBooths';
import { containsRectangle, intersectsRectangle } from '../../utils/planGeometry';

const BLOCK = {
  rectangle: { x: 100, y: 200, w: 312, h: 206 },
  rowCount: 2,
  columnCount: 3,
  firstCode: 'C07',
  startCorner: 'topLeft',
  direction: 'rows',
};

function buildEmployers(boothCodes) {
  return boothCodes.map((boothCode) => buildEmployer({ boothCode }));
}

function getMatchedRectangles(...boothCodes) {
  const matches = matchBlockCells(computeBlockCells(BLOCK), buildEmployers(boothCodes));
  return matches.map((match) => match.rectangle);
}

describe('numbering', () => {
  it.each([
    ['topLeft', 'rows', '123456'],
    ['topLeft', 'alternatingRows', '123654'],
    ['topLeft', 'columns', '135246'],
    ['topLeft', 'alternatingColumns', '145236'],
    ['topRight', 'rows', '321654'],
    ['bottomLeft', 'columns', '246135'],
    ['bottomRight', 'alternatingRows', '456321'],
  ])('from the %s by %s reads %s', (startCorner, direction, expected) => {
    const cells = computeBlockCells({ ...BLOCK, firstCode: '1', startCorner, direction });

    cells.sort(
      ({ rectangle: first }, { rectangle: second }) => first.y - second.y || first.x - second.x,
    );
    expect(cells.map((cell) => cell.code).join('')).toBe(expected);
  });

  it('keeps the cells of any block inside it and apart', () => {
    const count = fc.integer({ min: 1, max: 12 });
    const side = fc.integer({ min: 24, max: 3000 });
    const blocks = fc.record({
      rectangle: fc.record({ x: fc.nat(500), y: fc.nat(500), w: side, h: side }),
      rowCount: count,
      columnCount: count,
      startCorner: fc.constantFrom(...Object.keys(START_CORNERS)),
      direction: fc.constantFrom(...Object.keys(DIRECTIONS)),
    });

    fc.assert(
      fc.property(blocks, (block) => {
        const rectangles = computeBlockCells({ ...BLOCK, ...block }).map((cell) => cell.rectangle);
        const invalidRectangles = rectangles.filter(
          (rectangle) =>
            !containsRectangle(block.rectangle, rectangle) ||
            rectangles.some(
              (other) => other !== rectangle && intersectsRectangle(rectangle, other),
            ),
        );
        expect(invalidRectangles).toEqual([]);
      }),
    );
  });
});

describe('matching', () => {
  const FIRST_CELL = { x: 100, y: 200, w: 100, h: 100 };

  it('gives one cell to every employer with a spelling of its code', () => {
    expect(getMatchedRectangles('c7', 'C-07')).toEqual([FIRST_CELL, FIRST_CELL]);
  });

  it('ignores other codes and missing ones', () => {
    expect(getMatchedRectangles('D07', 'C70', '')).toEqual([]);
  });

  it('spans the adjacent booths of one employer', () => {
    expect(getMatchedRectangles('C07, C08')).toEqual([{ ...FIRST_CELL, w: 206 }]);
  });

  it('takes the first booth where spanning would cover a neighbor', () => {
    expect(getMatchedRectangles('C07, C09')).toEqual([FIRST_CELL]);
  });
});

describe('the suggested first code', () => {
  it.each([
    ['starts at the lowest unplaced booth', ['B01', 'A03, A04'], undefined, 'A03'],
    ['continues past a vacant booth', ['C14'], BLOCK, 'C13'],
    ['jumps to the next lettered block', ['A01', 'D01'], BLOCK, 'D01'],
    ['returns to a skipped block', ['A01'], BLOCK, 'A01'],
  ])('%s', (_, unplacedCodes, previousBlock, expected) => {
    const booths = groupBooths(buildEmployers(unplacedCodes), null);

    expect(suggestFirstCode(booths, previousBlock)).toBe(expected);
  });
});
