import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, RowGroup, Text } from '../common';
import ArticleRow from './ArticleRow';

export default function ArticleList({ articles, onPressArticle }) {
  const { t } = useTranslation('tips');

  return (
    <>
      <RowGroup>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} onPress={() => onPressArticle(article)} />
        ))}
      </RowGroup>
      <View style={styles.caption}>
        <Icon name="cloud-done-outline" size={16} color="onSurfaceMuted" />
        <Text variant="bodySmall" color="onSurfaceMuted" style={styles.captionText}>
          {t('savedOffline')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
});
