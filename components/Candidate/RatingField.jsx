import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../constants/limits';
import { TOUCH_TARGET } from '../../constants/theme';
import { Icon, TextButton, Touchable, WrapRow } from '../common';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** `value` is a number of stars, or null for no rating. */
export default function RatingField({ value, disabled, onChange }) {
  const { t } = useTranslation('recruiter', { keyPrefix: 'evaluation' });
  const starCount = value ?? 0;

  return (
    <WrapRow style={styles.field}>
      <View role="radiogroup" aria-label={t('rating')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('stars', { count: rating })}
            disabled={disabled}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            {rating <= starCount ? (
              <Icon name="star" size={28} color="favorite" />
            ) : (
              <Icon name="star-outline" size={28} color="onSurfaceMuted" />
            )}
          </Touchable>
        ))}
      </View>
      {value !== null && (
        <TextButton label={t('clear')} disabled={disabled} onPress={() => onChange(null)} />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'space-between', marginVertical: -6 },
  // Aligns the first glyph, rather than its touch target, with the card's padding.
  stars: { flexDirection: 'row', marginLeft: -8 },
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
