import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useEmployerFilters from '../../hooks/fair/useEmployerFilters';
import { Button, Sheet, TextButton } from '../common';
import FilterOptionList from './FilterOptionList';
import FilterOverview from './FilterOverview';

/** Each change applies at once. Both pages render the same Sheet element, so it stays open. */
export default function FilterSheet({
  visible,
  directory,
  searchResults,
  visibleCount,
  onDismiss,
}) {
  const { t } = useTranslation('employers');
  const { clearGroup, clearFilters } = useEmployerFilters();
  const [openGroup, setOpenGroup] = useState(null);
  const closeGroup = () => setOpenGroup(null);

  if (openGroup) {
    return (
      <Sheet
        hasOwnList
        visible={visible}
        title={t(`filters.groups.${openGroup}`)}
        headerAction={
          <TextButton label={t('filters.clearGroup')} onPress={() => clearGroup(openGroup)} />
        }
        footer={<Button label={t('common:done')} onPress={closeGroup} />}
        onDismiss={closeGroup}
      >
        <FilterOptionList group={openGroup} directory={directory} searchResults={searchResults} />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t('filters.title')}
      headerAction={<TextButton label={t('filters.clearAll')} onPress={clearFilters} />}
      footer={<Button label={t('filters.apply', { count: visibleCount })} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <FilterOverview
        directory={directory}
        searchResults={searchResults}
        onOpenGroup={setOpenGroup}
      />
    </Sheet>
  );
}
