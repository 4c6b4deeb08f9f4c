import { buildEmployer } from '../../test/records';
import { incrementBoothCode, normalizeBoothCode, splitBoothCodes } from '../../utils/boothCodes';
import { appendEdit, computeBoothChanges } from '../../utils/boothEdits';
import { parseRectangleFields } from '../../utils/boothSchemas';
import { findBoothNear, findNextUnplacedBooth, groupBooths } from '../../utils/planBooths';

const planSize = { width: 1000, height: 1000 };
const RECTANGLE = { x: 100, y: 100, w: 20, h: 20 };

function buildBooths(...employerFields) {
  return groupBooths(employerFields.map(buildEmployer), planSize);
}

describe('booth codes', () => {
  it.each(['C07', 'c7', 'C-007', ' c 7 '])('treats %j as C7', (code) => {
    expect(normalizeBoothCode(code)).toBe(normalizeBoothCode('C7'));
  });

  it.each([
    ['C70', 'C7'],
    ['1-11', '11-1'],
    ['12A', '12'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(normalizeBoothCode(first)).not.toBe(normalizeBoothCode(second));
  });

  it.each([
    ['B13, B14', ['B13', 'B14']],
    ['b13 and b14', ['B13', 'B14']],
    ['7/8', ['7', '8']],
    ['B09–B11', ['B09', 'B10', 'B11']],
    ['12-13', ['12-13']],
    ['', []],
  ])('splits %j into %j', (boothCode, expected) => {
    expect(splitBoothCodes(boothCode)).toEqual(expected);
  });

  it.each([
    ['A09', 'A10'],
    ['007', '008'],
    ['99', '100'],
    ['2-01B', '2-02B'],
  ])('follows %s with %s', (code, expected) => {
    expect(incrementBoothCode(code, 1)).toBe(expected);
  });
});

describe('grouping', () => {
  it('sorts booths by the numbers in their codes, with a missing code last', () => {
    const booths = buildBooths(...['', 'B1', 'A10', 'a2'].map((boothCode) => ({ boothCode })));

    expect(booths.map((booth) => booth.code)).toEqual(['a2', 'A10', 'B1', '']);
  });

  it('joins employers with one rectangle', () => {
    expect(buildBooths({ ...RECTANGLE, boothCode: '62A' }, RECTANGLE)).toHaveLength(1);
  });

  it('joins unplaced employers with one code', () => {
    expect(buildBooths({ boothCode: 'C7' }, { boothCode: 'C07' })).toHaveLength(1);
  });

  it('keeps employers without a code apart', () => {
    expect(buildBooths({ boothCode: '' }, { boothCode: '' })).toHaveLength(2);
  });

  it('treats a booth outside the plan as unplaced', () => {
    expect(buildBooths({ ...RECTANGLE, x: 1500 })[0].rectangle).toBeNull();
  });

  it('continues from the start when no later booth is unplaced', () => {
    const booths = buildBooths({ boothCode: 'A1' }, { boothCode: 'A2' }, RECTANGLE);

    expect(findNextUnplacedBooth(booths, booths[1]).code).toBe('A1');
  });
});

describe('hit testing', () => {
  const booths = buildBooths(
    { ...RECTANGLE, boothCode: 'left' },
    { ...RECTANGLE, x: 150, boothCode: 'right' },
    { x: 400, y: 400, w: 300, h: 300, boothCode: 'pavilion' },
    { x: 500, y: 500, w: 20, h: 20, boothCode: 'table' },
  );

  it.each([
    ['the nearer of two booths', { x: 140, y: 110 }, 'right'],
    ['the smaller of overlapping booths', { x: 510, y: 510 }, 'table'],
    ['nothing beyond the tolerance', { x: 110, y: 200 }, undefined],
  ])('finds %s', (_, point, expectedCode) => {
    expect(findBoothNear(booths, point, 50)?.code).toBe(expectedCode);
  });
});

describe('edits', () => {
  const employer = buildEmployer(RECTANGLE);
  const buildEdit = (x, mergeKey) => ({
    rectanglesByEmployerId: { [employer.id]: { ...RECTANGLE, x } },
    mergeKey,
  });

  it('reports no change for a booth that was moved back', () => {
    expect(computeBoothChanges([employer], [buildEdit(300), buildEdit(100)])).toEqual([]);
  });

  it('drops the edit of a withdrawn employer', () => {
    expect(computeBoothChanges([], [buildEdit(300)])).toEqual([]);
  });

  it('merges the keystrokes of one number', () => {
    expect(appendEdit([buildEdit(3, 'x')], buildEdit(30, 'x'))).toEqual([buildEdit(30, 'x')]);
  });
});

describe('typed coordinates', () => {
  const FIELDS = { x: '980', y: '0', w: '20', h: '20' };

  it('accepts a booth that touches the edges of the plan', () => {
    expect(parseRectangleFields(FIELDS, planSize).values).toEqual({ x: 980, y: 0, w: 20, h: 20 });
  });

  it.each([
    ['x', ''],
    ['x', '981'],
    ['y', '-1'],
    ['w', 'wide'],
    ['h', '0'],
    ['h', '1.5'],
  ])('refuses %s = %j', (name, text) => {
    expect(parseRectangleFields({ ...FIELDS, [name]: text }, planSize).error.name).toBe(name);
  });
});
