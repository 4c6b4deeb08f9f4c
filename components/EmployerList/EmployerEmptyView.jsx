import { useTranslation } from 'react-i18next';
import { EmptyView, NoMatchView } from '../common';

const ICONS = {
  directory: 'business-outline',
  favorites: 'star-outline',
  filters: 'options-outline',
};

/** `reason` names what left no rows: 'directory', 'search', 'favorites' or 'filters'. */
export default function EmployerEmptyView({
  reason,
  isRefreshing,
  onRefresh,
  onClearSearch,
  onClearFilters,
}) {
  const { t } = useTranslation('employers');

  if (reason === 'search') return <NoMatchView onClear={onClearSearch} />;

  const actionProps =
    reason === 'directory'
      ? { isLoading: isRefreshing, onPress: onRefresh }
      : { onPress: onClearFilters };
  return (
    <EmptyView
      icon={ICONS[reason]}
      title={t(`empty.${reason}.title`)}
      body={t(`empty.${reason}.body`)}
      action={{ label: t(`empty.${reason}.action`), ...actionProps }}
    />
  );
}
