import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { containsRectangle, getPlanRegion, intersectsRectangle } from '../../utils/planGeometry';
import BoothLayer from './BoothLayer';
import PlanImage from './PlanImage';
import UnzoomedLayer from './UnzoomedLayer';

/**
 * The plan's image and booths, laid out at `fitScale` points per pixel.
 *
 * react-native-svg rasterizes at its layout size. One SVG of the fitted plan would blur when
 * zoomed, and one of the zoomed plan would exceed Android's bitmap limit. So only `detail.region`
 * is drawn at `detail.zoom`. The booths outside it get a coarse layer without labels, which shows
 * during a long pan.
 */
export default function PlanDrawing({ planImage, planSize, shapes, fitScale, detail }) {
  const { t } = useTranslation('floorPlan');
  const planRegion = getPlanRegion(planSize);
  const { zoom, region } = detail ?? { zoom: 1, region: planRegion };
  const detailShapes = shapes.filter((shape) => intersectsRectangle(region, shape));
  const coarseShapes = shapes.filter((shape) => !containsRectangle(region, shape));

  return (
    <View
      accessible
      role="img"
      aria-label={t('planLabel', { count: shapes.length })}
      style={{ width: planSize.width * fitScale, height: planSize.height * fitScale }}
    >
      <PlanImage planImage={planImage} />
      <View style={[StyleSheet.absoluteFill, styles.booths]}>
        {coarseShapes.length > 0 && (
          <BoothLayer shapes={coarseShapes} region={planRegion} pointsPerPixel={fitScale} />
        )}
        <UnzoomedLayer region={region} fitScale={fitScale} zoom={zoom}>
          <BoothLayer
            hasLabels
            shapes={detailShapes}
            region={region}
            pointsPerPixel={fitScale * zoom}
          />
        </UnzoomedLayer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps are matched to booths by geometry, so the SVG need not hit-test its shapes.
  booths: { pointerEvents: 'box-only' },
});
