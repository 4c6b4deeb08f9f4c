import debounce from 'lodash.debounce';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import { getTypicalBoothSize } from '../../utils/planBooths';
import {
  computeDetail,
  computeFocusTransform,
  computePlanLayout,
  isDetailCurrent,
} from '../../utils/planViewport';

const IDLE_DELAY_MS = 100;
const ZOOM_STEP = 2;
const FIT_TRANSFORM = { translateX: 0, translateY: 0, scale: 1 };

/**
 * Follows a ResumableZoom without rendering while it moves. Once it is idle, `detail` says what to
 * draw at full resolution, and `sizeKey` identifies the sizes that the zoom view has measured.
 */
function useIdleZoomState({ planSize, viewportSize, booths }) {
  const [idleState, setIdleState] = useState({ transform: FIT_TRANSFORM, sizeKey: null });
  const layout = useMemo(() => {
    if (!viewportSize) return null;
    const boothSize = getTypicalBoothSize(booths, planSize);
    return computePlanLayout({ planSize, viewportSize, fitSize: idleState.fitSize, boothSize });
  }, [booths, planSize, viewportSize, idleState.fitSize]);
  const detail = useMemo(
    () => layout && computeDetail(layout, idleState.transform),
    [layout, idleState.transform],
  );

  const scheduleIdleUpdate = useMemo(
    () =>
      debounce(({ containerSize, childSize, ...transform }) => {
        const sizeKey = JSON.stringify([containerSize, childSize]);
        if (sizeKey !== idleState.sizeKey || !isDetailCurrent(layout, transform, detail)) {
          // A zoomed plan keeps its size when a card or the keyboard shrinks the viewport.
          const fitSize = transform.scale > 1 ? layout.fitSize : undefined;
          setIdleState({ transform, sizeKey, fitSize });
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

  return { layout, detail, sizeKey: idleState.sizeKey, handleUpdate };
}

/**
 * Drives the plan's ResumableZoom, which takes `zoomProps`. Each new `focusRequest`, an object
 * `{ isCentered }`, shows `focusRectangle` and holds through resizes until the user moves the plan.
 */
export default function usePlanViewport({ focusRequest, focusRectangle, ...layoutInputs }) {
  const zoomRef = useRef(null);
  const dismissedRequestRef = useRef(null);
  const { layout, detail, sizeKey, handleUpdate } = useIdleZoomState(layoutInputs);

  const updateTransform = useEffectEvent(() => {
    const transform = zoomRef.current.getState();
    const hasFocus = focusRectangle && focusRequest !== dismissedRequestRef.current;
    const focus = { rectangle: focusRectangle, isCentered: focusRequest?.isCentered };
    zoomRef.current.setTransformState(
      hasFocus ? computeFocusTransform(layout, transform, focus) : transform,
    );
  });

  // The zoom view clamps a transform to its measured size, but only when the transform is set.
  useEffect(() => {
    if (sizeKey) updateTransform();
  }, [focusRequest, sizeKey]);

  function dismissFocusRequest() {
    dismissedRequestRef.current = focusRequest;
  }

  function multiplyZoom(factor) {
    dismissFocusRequest();
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return {
    layout,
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
