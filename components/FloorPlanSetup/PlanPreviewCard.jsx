import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePlanImage from '../../hooks/floorPlan/usePlanImage';
import { createBoothShapes } from '../../utils/boothShapes';
import { Button, ProgressMeter, SurfaceCard, Text, WrapRow } from '../common';
import PlanDrawing from '../PlanView/PlanDrawing';
import PlanImageCallout from '../PlanView/PlanImageCallout';

const MAX_PREVIEW_HEIGHT = 280;

/** `setup` is the result of useFloorPlanSetup for a fair that has a plan. */
export default function PlanPreviewCard({ setup }) {
  const { t } = useTranslation('boothEditor');
  const { fair, planSize, booths, counts, uploadButtonProps } = setup;
  const planImage = usePlanImage(fair.floorPlanUrl);
  const [previewWidth, setPreviewWidth] = useState(0);
  const countText = t('setup.placedCount', { ...counts, count: counts.totalCount });

  return (
    <SurfaceCard>
      <PlanImageCallout planImage={planImage} />
      <View
        onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
        style={styles.preview}
      >
        {previewWidth > 0 && (
          <PlanDrawing
            planImage={planImage}
            planSize={planSize}
            shapes={createBoothShapes(booths)}
            fitScale={Math.min(previewWidth / planSize.width, MAX_PREVIEW_HEIGHT / planSize.height)}
          />
        )}
      </View>
      {counts.totalCount > 0 && (
        <>
          <WrapRow style={styles.summary}>
            <Text variant="titleMedium">{countText}</Text>
            <Text variant="bodySmall" color="onSurfaceMuted">
              {t('setup.planSize', planSize)}
            </Text>
          </WrapRow>
          <ProgressMeter label={countText} progress={counts.placedCount / counts.totalCount} />
        </>
      )}
      <Button
        isCompact
        variant="outlined"
        icon="image-outline"
        label={t('setup.replace')}
        {...uploadButtonProps}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  summary: { justifyContent: 'space-between' },
});
