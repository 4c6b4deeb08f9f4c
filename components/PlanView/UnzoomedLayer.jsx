import { StyleSheet, View } from 'react-native';

/**
 * Covers `region` of a plan that is magnified by `zoom`, and cancels that magnification: one point
 * inside the layer is one point on the screen.
 */
export default function UnzoomedLayer({ region, fitScale, zoom, children }) {
  // A translation keeps the fraction of a pixel that `left` and `top` would lose before magnifying.
  const regionStyle = {
    width: region.w * fitScale * zoom,
    height: region.h * fitScale * zoom,
    transform: [
      { translateX: region.x * fitScale },
      { translateY: region.y * fitScale },
      { scale: 1 / zoom },
    ],
  };

  return <View style={[styles.layer, regionStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'box-none',
  },
});
