import debounce from 'lodash.debounce';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import { computeDetail, computeFocusTransform, isDetailCurrent } from '../utils/planViewport';

const IDLE_DELAY_MS = 100;
const ZOOM_STEP = 2;
const FIT_TRANSFORM = { translateX: 0, translateY: 0, scale: 1 };

/**
 * Follows a ResumableZoom without rendering while it moves. Once it is idle, `detail` says what to
 * draw at full resolution, and `sizeKey` identifies the sizes that the zoom view has measured.
 */
function useIdleZoomState(layout) {
  const [idleState, setIdleState] = useState({ transform: FIT_TRANSFORM, sizeKey: null });
  const detail = useMemo(
    () => layout && computeDetail(layout, idleState.transform),
    [layout, idleState.transform],
  );

  const scheduleIdleUpdate = useMemo(
    () =>
      debounce(({ containerSize, childSize, ...transform }) => {
        const sizeKey = JSON.stringify([containerSize, childSize]);
        if (sizeKey !== idleState.sizeKey || !isDetailCurrent(layout, transform, detail)) {
          setIdleState({ transform, sizeKey });
        }
      }, IDLE_DELAY_MS),
    [layout, detail, idleState.sizeKey],
  );
  useEffect(() => scheduleIdleUpdate.cancel, [scheduleIdleUpdate]);

  const handleUpdate = useCallback(
    (zoomState) => {
      'worklet';
      scheduleOnRN(scheduleIdleUpdate, zoomState);
    },
    [scheduleIdleUpdate],
  );

  return { detail, sizeKey: idleState.sizeKey, handleUpdate };
}

/**
 * Drives the plan's ResumableZoom, which takes `zoomProps`. Each new `focusRequest`, an object
 * `{ isCentered }`, shows `focusRectangle` and holds through resizes until the user moves the plan.
 */
export default function usePlanViewport(layout, { focusRequest, focusRectangle }) {
  const zoomRef = useRef(null);
  const dismissedRequestRef = useRef(null);
  const { detail, sizeKey, handleUpdate } = useIdleZoomState(layout);

  const applyFocusRequest = useEffectEvent(() => {
    if (!focusRectangle || !zoomRef.current) return;
    const transform = computeFocusTransform(layout, zoomRef.current.getState(), {
      rectangle: focusRectangle,
      isCentered: focusRequest.isCentered,
    });
    if (transform) zoomRef.current.setTransformState(transform);
  });

  // The zoom view clamps a transform to its measured size, so a request waits for the measurement.
  useEffect(() => {
    if (sizeKey && focusRequest && focusRequest !== dismissedRequestRef.current) {
      applyFocusRequest();
    }
  }, [focusRequest, sizeKey]);

  function dismissFocusRequest() {
    dismissedRequestRef.current = focusRequest;
  }

  function multiplyZoom(factor) {
    dismissFocusRequest();
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return {
    detail,
    zoomIn: () => multiplyZoom(ZOOM_STEP),
    zoomOut: () => multiplyZoom(1 / ZOOM_STEP),
    resetZoom() {
      dismissFocusRequest();
      zoomRef.current?.reset();
    },
    zoomProps: {
      ref: zoomRef,
      onUpdate: handleUpdate,
      onPanStart: dismissFocusRequest,
      onPinchStart: dismissFocusRequest,
      onDoubleTapStart: dismissFocusRequest,
    },
  };
}
