import { useTheme } from 'react-native-paper';
import { Svg } from 'react-native-svg';
import { scaleRectangle } from '../../utils/planGeometry';
import BoothShape from './BoothShape';
import VisitBadge from './VisitBadge';

/** Draws `region` of the plan at `pointsPerPixel`. */
export default function BoothLayer({ shapes, region, pointsPerPixel, hasLabels = false }) {
  const theme = useTheme();
  const viewBox = scaleRectangle(region, pointsPerPixel);
  const scaledShapes = shapes.map((shape) => ({
    ...shape,
    ...scaleRectangle(shape, pointsPerPixel),
  }));

  return (
    <Svg
      width={viewBox.w}
      height={viewBox.h}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.w} ${viewBox.h}`}
    >
      {scaledShapes.map((shape) => (
        <BoothShape key={shape.id} {...shape} hasLabel={hasLabels} theme={theme} />
      ))}
      {scaledShapes
        .filter((shape) => hasLabels && shape.visitNumber)
        .map((shape) => (
          <VisitBadge key={shape.id} {...shape} />
        ))}
    </Svg>
  );
}
