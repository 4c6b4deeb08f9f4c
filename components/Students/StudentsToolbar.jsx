import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_INSETS } from '../../constants/theme';
import { SearchField, SegmentedControl } from '../common';

const VIEWS = ['students', 'bookings'];

export default function StudentsToolbar({ view, searchText, onChangeView, onChangeSearchText }) {
  const { t } = useTranslation('report', { keyPrefix: 'students' });
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));

  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label={t('view')}
        options={viewOptions}
        value={view}
        onChange={onChangeView}
      />
      <SearchField
        placeholder={t(`search.${view}`)}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...CONTENT_INSETS, gap: 8, paddingBottom: 8 },
});
