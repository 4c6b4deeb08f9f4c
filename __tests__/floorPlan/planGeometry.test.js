import * as fc from 'fast-check';
import { fitBoothLabel } from '../../utils/boothShapes';
import {
  clampRectangle,
  containsRectangle,
  dragRectangle,
  getPlanRegion,
  isPlaced,
  NO_RECTANGLE,
} from '../../utils/planGeometry';
import {
  computeDetail,
  computeFocusTransform,
  computePlanLayout,
  convertToPlanPoint,
  getVisibleRegion,
  isDetailCurrent,
} from '../../utils/planViewport';

const planSize = { width: 2000, height: 1000 };
const RECTANGLE = { x: 100, y: 200, w: 50, h: 40 };

describe('rectangles', () => {
  it('counts a booth at the origin as placed', () => {
    expect(isPlaced({ x: 0, y: 0, w: 10, h: 10 }, planSize)).toBe(true);
  });

  it('counts a booth without coordinates as unplaced', () => {
    expect(isPlaced(NO_RECTANGLE, planSize)).toBe(false);
  });

  it('counts a booth outside the plan as unplaced', () => {
    expect(isPlaced({ ...RECTANGLE, y: planSize.height }, planSize)).toBe(false);
  });

  it('moves a rectangle inside the plan and rounds it', () => {
    const rectangle = clampRectangle({ x: 1990, y: -5, w: 50.4, h: 39.6 }, planSize);

    expect(rectangle).toEqual({ x: 1950, y: 0, w: 50, h: 40 });
  });

  it.each([
    ['body', { x: 10, y: -20 }, { x: 110, y: 180, w: 50, h: 40 }],
    ['bottomRight', { x: 10, y: 20 }, { x: 100, y: 200, w: 60, h: 60 }],
    ['bottomRight', { x: -500, y: 5000 }, { x: 100, y: 200, w: 10, h: 800 }],
    ['topLeft', { x: -10, y: 5 }, { x: 90, y: 205, w: 60, h: 35 }],
    ['topLeft', { x: -500, y: 500 }, { x: 0, y: 230, w: 150, h: 10 }],
  ])('drags the %s handle by %j', (handle, offset, expected) => {
    expect(dragRectangle(RECTANGLE, { handle, offset, minSide: 10, planSize })).toEqual(expected);
  });

  it('never drags a rectangle off the plan', () => {
    const distance = fc.double({ min: -5000, max: 5000, noNaN: true });
    const drag = fc.record({
      handle: fc.constantFrom('body', 'topLeft', 'bottomRight'),
      offset: fc.record({ x: distance, y: distance }),
    });

    fc.assert(
      fc.property(drag, (options) => {
        const rectangle = dragRectangle(RECTANGLE, { ...options, minSide: 10, planSize });
        expect(containsRectangle(getPlanRegion(planSize), rectangle)).toBe(true);
      }),
    );
  });
});

describe('the viewport', () => {
  const viewportSize = { width: 416, height: 600 };
  const layout = computePlanLayout({ planSize, viewportSize, boothSize: { w: 40, h: 40 } });
  const ZOOMED = { translateX: 0, translateY: 0, scale: 8 };

  it('fits the whole plan inside its padding', () => {
    expect(layout.fitScale).toBe(0.2);
  });

  it('zooms in until a typical booth is larger than a touch target', () => {
    expect(40 * layout.fitScale * layout.maxZoom).toBe(72);
  });

  it('converts a tap on a letterboxed plan to plan pixels', () => {
    expect(convertToPlanPoint(layout, { x: 28, y: 240 })).toEqual({ x: 100, y: 200 });
  });

  it('converts a tap while the viewport is smaller than the fitted plan', () => {
    const shrunkLayout = { ...layout, viewportSize: { width: 416, height: 150 } };

    expect(convertToPlanPoint(shrunkLayout, { x: 28, y: 48 })).toEqual({ x: 100, y: 200 });
  });

  it('draws what is visible within 1,024 points at any zoom and position', () => {
    const translation = fc.integer({ min: -5000, max: 5000 });
    const scale = fc.double({ min: 1, max: 24, noNaN: true });

    fc.assert(
      fc.property(
        fc.record({ translateX: translation, translateY: translation, scale }),
        (transform) => {
          const { region, zoom } = computeDetail(layout, transform);
          expect(containsRectangle(region, getVisibleRegion(layout, transform))).toBe(true);
          expect(Math.max(region.w, region.h) * layout.fitScale * zoom).toBeLessThanOrEqual(1024);
        },
      ),
    );
  });

  it.each([
    ['a short pan', { translateX: 200 }, true],
    ['a long pan', { translateX: 600 }, false],
    ['a zoom', { scale: 9 }, false],
  ])('knows whether the drawing still serves after %s', (_, change, expected) => {
    const detail = computeDetail(layout, ZOOMED);

    expect(isDetailCurrent(layout, { ...ZOOMED, ...change }, detail)).toBe(expected);
  });

  it('centers a booth at a legible size', () => {
    const rectangle = { x: 480, y: 480, w: 40, h: 40 };

    const transform = computeFocusTransform(layout, ZOOMED, { rectangle, isCentered: true });

    expect(transform).toEqual({ translateX: 450, translateY: 0, scale: 4.5 });
  });

  it('does not move for a tapped booth that is visible', () => {
    const rectangle = { x: 1000, y: 500, w: 40, h: 40 };

    expect(computeFocusTransform(layout, ZOOMED, { rectangle, isCentered: false })).toEqual(ZOOMED);
  });

  it('keeps the zoom when it reveals a booth that is out of view', () => {
    const request = { rectangle: RECTANGLE, isCentered: false };

    expect(computeFocusTransform(layout, ZOOMED, request).scale).toBe(ZOOMED.scale);
  });
});

describe('labels', () => {
  const booth = { code: 'C07', name: 'Brightwater Analytics' };

  it('omits a code that would be illegible', () => {
    expect(fitBoothLabel({ ...booth, w: 14, h: 14 })).toBeNull();
  });

  it('shows only the code on a small booth', () => {
    expect(fitBoothLabel({ ...booth, w: 42, h: 32 })).toEqual({ fontSize: 14, name: null });
  });

  it('adds as much of the name as fits on a large booth', () => {
    expect(fitBoothLabel({ ...booth, w: 82, h: 72 }).name).toBe('Brightwater…');
  });
});
