import { useTranslation } from 'react-i18next';
import { estimateReadingMinutes } from '../../utils/tipArticles';
import { ListRow } from '../common';

// An article has no icon field, so `order`, which starts at 1, selects one from this list.
const ICONS = [
  'shirt-outline',
  'pricetag-outline',
  'folder-open-outline',
  'body-outline',
  'chatbubble-outline',
  'construct-outline',
  'help-circle-outline',
  'leaf-outline',
  'map-outline',
  'chatbubbles-outline',
  'battery-half-outline',
  'globe-outline',
  'mail-outline',
];

export default function ArticleRow({ article, onPress }) {
  const { t } = useTranslation('tips');

  return (
    <ListRow
      tone="brand"
      icon={ICONS[article.order - 1] ?? 'bulb-outline'}
      title={article.title}
      subtitle={t('readingTime', { minutes: estimateReadingMinutes(article.body) })}
      onPress={onPress}
    />
  );
}
