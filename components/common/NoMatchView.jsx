import { useTranslation } from 'react-i18next';
import EmptyView from './EmptyView';

export default function NoMatchView({ onClear }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="search-outline"
      title={t('noMatch.title')}
      body={t('noMatch.body')}
      action={{ label: t('clearSearch'), onPress: onClear }}
    />
  );
}
