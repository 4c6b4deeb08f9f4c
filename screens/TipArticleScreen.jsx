import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  LoadingSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
} from '../components/common';
import ArticleContent from '../components/TipArticle/ArticleContent';
import useTipArticle from '../hooks/useTipArticle';
import { estimateReadingMinutes } from '../utils/tipArticles';

export default function TipArticleScreen({ route }) {
  const { articleId } = route.params;
  const { t } = useTranslation('tips');
  const { tipsQuery, article, nextArticle, openNextArticle, closeArticle } =
    useTipArticle(articleId);

  return (
    <ScreenLayout
      title={article && t(`sections.${article.section}`)}
      subtitle={article && t('readingTime', { minutes: estimateReadingMinutes(article.body) })}
    >
      <QueryBoundary
        query={tipsQuery}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[68, 420]} rowCount={0} />}
      >
        {article ? (
          // The key resets the scroll position when the next article opens.
          <ArticleContent
            key={articleId}
            article={article}
            nextArticle={nextArticle}
            onPressNext={openNextArticle}
          />
        ) : (
          <ScrollContent>
            <EmptyView
              icon="bulb-outline"
              title={t('article.missingTitle')}
              body={t('article.missingBody')}
              action={{ label: t('article.missingAction'), onPress: closeArticle }}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
