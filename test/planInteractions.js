// Drives a PlanView, which the test renderer neither lays out nor sends touches to.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PLAN_PADDING } from '../utils/planViewport';
import { advanceTime } from './interactions';

export const PLAN_FIELDS = { floorPlanUrl: '/images/hall.webp', planWidth: 1000, planHeight: 1000 };

const FIT_SCALE = 0.35;
const VIEWPORT_SIDE = PLAN_FIELDS.planWidth * FIT_SCALE + 2 * PLAN_PADDING;
const ANIMATION_TIME_MS = 500;

/** Waits for a measurement, then for the animation that it may start. */
export async function settlePlan() {
  await advanceTime(ANIMATION_TIME_MS);
  await advanceTime(ANIMATION_TIME_MS);
}

export async function layOutPlan() {
  const layout = { x: 0, y: 0, width: VIEWPORT_SIDE, height: VIEWPORT_SIDE };
  // The last two are the zoom library's views.
  for (const testId of ['plan-viewport', 'root', 'child']) {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
  }
  await settlePlan();
}

/** `x` and `y` are plan pixels. */
export async function tapPlan(x, y) {
  const point = { x: PLAN_PADDING + x * FIT_SCALE, y: PLAN_PADDING + y * FIT_SCALE };
  await act(async () => fireGestureHandler(getByGestureTestId('tap'), [point]));
  await settlePlan();
}

/** Drags `handle` of the edited rectangle by `x` and `y` plan pixels, on the fitted plan. */
export async function dragHandle(handle, { x, y, finalState = State.END }) {
  const endPoint = { absoluteX: x * FIT_SCALE, absoluteY: y * FIT_SCALE };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${handle}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...endPoint },
      { state: finalState, ...endPoint },
    ]),
  );
  await settlePlan();
}

export function countBooths(appearance) {
  return screen.queryAllByTestId(`booth-${appearance}`).length;
}

/** Returns the texts drawn on the plan: booth codes, names and visit numbers. */
export function getPlanTexts() {
  return screen
    .getByTestId('plan-viewport')
    .findAll((node) => node.type === 'RNSVGTSpan')
    .map((node) => node.props.content);
}
