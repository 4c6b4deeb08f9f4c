// Converts between plan pixels and the points of the view that shows the plan.
// A `transform` is the zoom library's `{ translateX, translateY, scale }`, where a scale of 1 fits
// the whole plan and a translation of 0 centers it.

import {
  centerRectangle,
  clampNumber,
  clampRectangle,
  containsRectangle,
  getCenter,
} from './planGeometry';

export const PLAN_PADDING = 8;

const MIN_ZOOM_LIMIT = 4;
const MAX_ZOOM_LIMIT = 24;
const BOOTH_POINTS_AT_MAX_ZOOM = 72;
const BOOTH_POINTS_WHEN_CENTERED = 36;
// Within 4,096 pixels, the largest texture that every phone accepts, up to a pixel density of 4.
const DETAIL_SIDE_POINTS = 1000;

/**
 * Returns the `layout` of the other functions. Its `fitScale` is the points per pixel at zoom 1,
 * at which the plan fits into `fitSize`.
 */
export function computePlanLayout({ planSize, viewportSize, fitSize = viewportSize, boothSize }) {
  const fitScale = Math.min(
    Math.max(1, fitSize.width - 2 * PLAN_PADDING) / planSize.width,
    Math.max(1, fitSize.height - 2 * PLAN_PADDING) / planSize.height,
  );
  const boothZoom = BOOTH_POINTS_AT_MAX_ZOOM / (Math.min(boothSize.w, boothSize.h) * fitScale);
  const maxZoom = clampNumber(boothZoom, MIN_ZOOM_LIMIT, MAX_ZOOM_LIMIT);
  return { planSize, viewportSize, fitSize, fitScale, maxZoom };
}

/** `point` is relative to the zoomed view, so the transform has already been removed from it. */
export function convertToPlanPoint({ planSize, viewportSize, fitScale }, point) {
  const getMargin = (dimension) =>
    Math.max(PLAN_PADDING, (viewportSize[dimension] - planSize[dimension] * fitScale) / 2);
  return {
    x: (point.x - getMargin('width')) / fitScale,
    y: (point.y - getMargin('height')) / fitScale,
  };
}

function getCenteredRegion({ planSize, fitScale }, transform, { width, height }) {
  const pointsPerPixel = fitScale * transform.scale;
  const center = {
    x: planSize.width / 2 - transform.translateX / pointsPerPixel,
    y: planSize.height / 2 - transform.translateY / pointsPerPixel,
  };
  const size = { w: width / pointsPerPixel, h: height / pointsPerPixel };
  return clampRectangle(centerRectangle(size, center), planSize);
}

export function getVisibleRegion(layout, transform) {
  return getCenteredRegion(layout, transform, layout.viewportSize);
}

/** Returns `{ zoom, region }`: the part of the plan around the visible one to draw sharply. */
export function computeDetail(layout, transform) {
  const region = getCenteredRegion(layout, transform, {
    width: Math.max(DETAIL_SIDE_POINTS, layout.viewportSize.width),
    height: Math.max(DETAIL_SIDE_POINTS, layout.viewportSize.height),
  });
  return { zoom: transform.scale, region };
}

export function isDetailCurrent(layout, transform, { zoom, region }) {
  return zoom === transform.scale && containsRectangle(region, getVisibleRegion(layout, transform));
}

/**
 * Returns the transform that shows `rectangle`. If `isCentered`, it is centered at a legible size.
 * Otherwise the plan moves only when the rectangle is out of view.
 */
export function computeFocusTransform(layout, transform, { rectangle, isCentered }) {
  const { planSize, fitScale, maxZoom } = layout;
  const center = getCenter(rectangle);
  const isVisible = containsRectangle(getVisibleRegion(layout, transform), {
    ...center,
    w: 0,
    h: 0,
  });
  if (isVisible && !isCentered) return transform;

  const legibleZoom = BOOTH_POINTS_WHEN_CENTERED / (Math.min(rectangle.w, rectangle.h) * fitScale);
  const scale = isCentered ? clampNumber(legibleZoom, 1, maxZoom) : transform.scale;
  return {
    translateX: (planSize.width / 2 - center.x) * fitScale * scale,
    translateY: (planSize.height / 2 - center.y) * fitScale * scale,
    scale,
  };
}
