import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET } from '../../constants/theme';
import useServices from '../../hooks/common/useServices';
import { dragRectangle, scaleRectangle } from '../../utils/planGeometry';

// Shorter than the distance at which the plan starts to pan, so a drag on a handle wins.
const ACTIVATION_DISTANCE = 3;
const MIN_SIDE_POINTS = 12;
const KNOB_SIZE = 16;
// A corner's target lies mostly outside the rectangle, which leaves the inside for moving it.
const CORNER_INSET = 12;

function getTargetFrame(handle, { x, y, w, h }) {
  'worklet';
  if (handle === 'body') {
    const width = Math.max(w, TOUCH_TARGET);
    const height = Math.max(h, TOUCH_TARGET);
    return { left: x + (w - width) / 2, top: y + (h - height) / 2, width, height };
  }
  const size = { width: TOUCH_TARGET, height: TOUCH_TARGET };
  return handle === 'topLeft'
    ? { left: x + CORNER_INSET - TOUCH_TARGET, top: y + CORNER_INSET - TOUCH_TARGET, ...size }
    : { left: x + w - CORNER_INSET, top: y + h - CORNER_INSET, ...size };
}

/**
 * Drags `handle` (see dragRectangle) of `rectangle`. The shared value `draggedRectangle` follows
 * the finger on the UI thread, and `onDrop` receives the result.
 */
export default function DragHandle({
  handle,
  rectangle,
  draggedRectangle,
  pointsPerPixel,
  planSize,
  onDrop,
}) {
  const { colors } = useTheme();
  const { playImpact } = useServices().haptics;
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const frameStyle = useAnimatedStyle(() =>
    getTargetFrame(handle, scaleRectangle(draggedRectangle.get(), pointsPerPixel)),
  );

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${handle}`)
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    // The event's own translation omits the distance moved before the gesture was recognized.
    .onBegin(({ absoluteX, absoluteY }) => touchOrigin.set({ x: absoluteX, y: absoluteY }))
    .onStart(() => scheduleOnRN(playImpact))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = touchOrigin.get();
      const offset = { x: (absoluteX - x) / pointsPerPixel, y: (absoluteY - y) / pointsPerPixel };
      const minSide = MIN_SIDE_POINTS / pointsPerPixel;
      draggedRectangle.set(dragRectangle(rectangle, { handle, offset, minSide, planSize }));
    })
    .onEnd((_, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, draggedRectangle.get());
      else draggedRectangle.set(rectangle);
    });

  const knobColors = { backgroundColor: colors.surface, borderColor: colors.primary };

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View testID={`drag-${handle}`} style={[styles.target, frameStyle]}>
        {handle !== 'body' && <View style={[styles.knob, styles[handle], knobColors]} />}
      </Animated.View>
    </GestureDetector>
  );
}

const KNOB_INSET = CORNER_INSET - KNOB_SIZE / 2;

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 3,
  },
  topLeft: { right: KNOB_INSET, bottom: KNOB_INSET },
  bottomRight: { left: KNOB_INSET, top: KNOB_INSET },
});
