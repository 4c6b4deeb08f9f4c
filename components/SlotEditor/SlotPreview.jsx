import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupByFairDate } from '../../utils/appointmentDates';
import { getEndTime, getStartTime } from '../../utils/appointmentTime';
import { formatTime, formatTimeRange } from '../../utils/fairTime';
import { joinDetails } from '../../utils/text';
import { SurfaceCard, Tag, Text, WrapRow } from '../common';

/** `slots` come from `listPreviewSlots`. */
export default function SlotPreview({ fair, slots }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'editor' });

  if (slots.length === 0) {
    return (
      <SurfaceCard>
        <Text variant="bodyMedium" color="onSurfaceMuted">
          {t('previewEmpty')}
        </Text>
      </SurfaceCard>
    );
  }

  const timeRange = formatTimeRange(slots[0].startsAt, getEndTime(slots.at(-1)), fair.timezone);
  const heading = `${timeRange} ${fair.timezoneAbbreviation}`;
  const totals = joinDetails([
    t('previewSlots', { count: slots.length }),
    t('previewSpots', { count: slots.length * slots[0].capacity }),
  ]);

  return (
    <SurfaceCard testID="slot-preview">
      <View>
        <Text variant="titleMedium" isTabular>
          {heading}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {totals}
        </Text>
      </View>
      {groupByFairDate(fair, slots, getStartTime).map(({ dateText, items }) => (
        <Fragment key={dateText}>
          {dateText !== '' && (
            <Text variant="labelLarge" color="onSurfaceVariant">
              {dateText}
            </Text>
          )}
          <WrapRow style={styles.times}>
            {items.map(({ startsAt, problem }) => (
              <Tag
                key={startsAt}
                tone={problem ? 'error' : 'brand'}
                icon={problem && 'close'}
                label={formatTime(startsAt, fair.timezone)}
              />
            ))}
          </WrapRow>
        </Fragment>
      ))}
      {slots.some(({ problem }) => problem) && (
        <Text aria-live="polite" variant="bodySmall" tone="error">
          {t('previewProblem')}
        </Text>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  times: { rowGap: 6 },
});
