import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { CARD_GAP, CARD_RADIUS, TOUCH_TARGET } from '../../constants/theme';
import usePlanImage from '../../hooks/floorPlan/usePlanImage';
import usePlanViewport from '../../hooks/floorPlan/usePlanViewport';
import { convertToPlanPoint, PLAN_PADDING } from '../../utils/planViewport';
import { IconButton, SurfaceCard } from '../common';
import PlanDrawing from './PlanDrawing';
import PlanImageCallout from './PlanImageCallout';
import RectangleEditor from './RectangleEditor';

/**
 * The zoomable plan under a toolbar of `toolbarAction` and the zoom buttons. `cornerAction` floats
 * over its bottom right corner.
 *
 * `onTap(point, tolerance)` receives plan pixels; `tolerance` is half a touch target. An
 * `editedRectangle` can be dragged and resized. See usePlanViewport for the focus props.
 */
export default function PlanView({
  floorPlanUrl,
  planSize,
  booths,
  shapes,
  hasToolbar = true,
  toolbarAction,
  cornerAction,
  focusRequest,
  focusRectangle,
  editedRectangle,
  onEditRectangle,
  onTap,
}) {
  const { t } = useTranslation('floorPlan');
  const planImage = usePlanImage(floorPlanUrl);
  const [viewportSize, setViewportSize] = useState(null);
  const { layout, detail, zoomIn, zoomOut, resetZoom, zoomProps } = usePlanViewport({
    planSize,
    viewportSize,
    booths,
    focusRequest,
    focusRectangle,
  });

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure as empty.
    if (width > 0 && height > 0) setViewportSize({ width, height });
  }

  function handleTap(event) {
    onTap(convertToPlanPoint(layout, event), TOUCH_TARGET / 2 / (layout.fitScale * detail.zoom));
  }

  return (
    <View style={styles.stack}>
      {hasToolbar && (
        <View style={styles.toolbar}>
          <View style={styles.toolbarAction}>{toolbarAction}</View>
          <IconButton icon="remove" label={t('zoomOut')} onPress={zoomOut} />
          <IconButton icon="add" label={t('zoomIn')} onPress={zoomIn} />
          <IconButton icon="scan-outline" label={t('fit')} onPress={resetZoom} />
        </View>
      )}
      <PlanImageCallout planImage={planImage} />
      <SurfaceCard style={styles.card}>
        <View testID="plan-viewport" onLayout={handleLayout} style={styles.viewport}>
          {layout && (
            <ResumableZoom
              extendGestures
              scaleMode="clamp"
              maxScale={layout.maxZoom}
              onTap={handleTap}
              {...zoomProps}
            >
              <View style={styles.plan}>
                <PlanDrawing
                  planImage={planImage}
                  planSize={planSize}
                  shapes={shapes}
                  fitScale={layout.fitScale}
                  detail={detail}
                />
                {editedRectangle && (
                  <RectangleEditor
                    rectangle={editedRectangle}
                    planSize={planSize}
                    fitScale={layout.fitScale}
                    zoom={detail.zoom}
                    onChange={onEditRectangle}
                  />
                )}
              </View>
            </ResumableZoom>
          )}
        </View>
        {cornerAction && <View style={styles.corner}>{cornerAction}</View>}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: CARD_GAP },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  toolbarAction: { flex: 1, alignItems: 'flex-start' },
  card: { flex: 1, padding: 0 },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: CARD_RADIUS - 1 },
  corner: { position: 'absolute', right: 8, bottom: 8 },
  plan: { margin: PLAN_PADDING },
});
