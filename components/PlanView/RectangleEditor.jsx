import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { getPlanRegion, scaleRectangle } from '../../utils/planGeometry';
import DragHandle from './DragHandle';
import UnzoomedLayer from './UnzoomedLayer';

// On a smaller rectangle the corner handles would cover the body.
const MIN_RESIZABLE_POINTS = 32;

/** An outline around `rectangle` with handles that move and resize it. */
export default function RectangleEditor({ rectangle, planSize, fitScale, zoom, onChange }) {
  const { colors } = useTheme();
  const pointsPerPixel = fitScale * zoom;
  const draggedRectangle = useSharedValue(rectangle);
  const { x, y, w, h } = rectangle;
  useEffect(() => draggedRectangle.set({ x, y, w, h }), [draggedRectangle, x, y, w, h]);

  const outlineStyle = useAnimatedStyle(() => {
    const frame = scaleRectangle(draggedRectangle.get(), pointsPerPixel);
    return { left: frame.x, top: frame.y, width: frame.w, height: frame.h };
  });

  const isResizable = Math.max(w, h) * pointsPerPixel >= MIN_RESIZABLE_POINTS;
  const handles = isResizable ? ['body', 'topLeft', 'bottomRight'] : ['body'];

  return (
    <UnzoomedLayer region={getPlanRegion(planSize)} fitScale={fitScale} zoom={zoom}>
      <Animated.View style={[styles.outline, { borderColor: colors.primary }, outlineStyle]}>
        <View style={[styles.tint, { backgroundColor: colors.primary }]} />
      </Animated.View>
      {handles.map((handle) => (
        <DragHandle
          key={handle}
          handle={handle}
          rectangle={rectangle}
          draggedRectangle={draggedRectangle}
          pointsPerPixel={pointsPerPixel}
          planSize={planSize}
          onDrop={onChange}
        />
      ))}
    </UnzoomedLayer>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 1.5, borderRadius: 4, pointerEvents: 'none' },
  tint: { flex: 1, opacity: 0.12 },
});
