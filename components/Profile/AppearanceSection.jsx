import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectThemeMode, setThemeMode } from '../../redux/slices/preferences';
import { SectionTitle, SegmentedControl, SurfaceCard } from '../common';

const THEME_MODES = ['system', 'light', 'dark'];

export default function AppearanceSection() {
  const dispatch = useDispatch();
  const { t } = useTranslation('profile', { keyPrefix: 'appearance' });
  const themeMode = useSelector(selectThemeMode);

  return (
    <>
      <SectionTitle title={t('title')} />
      <SurfaceCard style={styles.card}>
        <SegmentedControl
          label={t('title')}
          options={THEME_MODES.map((value) => ({ value, label: t(value) }))}
          value={themeMode}
          onChange={(value) => dispatch(setThemeMode(value))}
        />
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
});
