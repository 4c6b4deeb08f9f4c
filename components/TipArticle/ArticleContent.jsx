import { useTranslation } from 'react-i18next';
import { RowGroup, ScrollContent, SectionTitle, Text } from '../common';
import ArticleRow from '../Tips/ArticleRow';
import PitchCard from '../Tips/PitchCard';
import ArticleBody from './ArticleBody';

export default function ArticleContent({ article, nextArticle, onPressNext }) {
  const { t } = useTranslation('tips');

  return (
    <ScrollContent>
      <Text role="heading" variant="headlineLarge">
        {article.title}
      </Text>
      <ArticleBody body={article.body} />
      {article.section === 'speech' && <PitchCard />}
      {nextArticle && (
        <>
          <SectionTitle title={t('article.next')} />
          <RowGroup>
            <ArticleRow article={nextArticle} onPress={onPressNext} />
          </RowGroup>
        </>
      )}
    </ScrollContent>
  );
}
