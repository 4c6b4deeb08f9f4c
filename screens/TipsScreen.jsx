import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  LoadingSkeleton,
  QueryBoundary,
  ScrollContent,
  SectionTitle,
  SegmentedControl,
  StaleDataCallout,
} from '../components/common';
import FairTabLayout from '../components/Fair/FairTabLayout';
import ArticleList from '../components/Tips/ArticleList';
import PitchCard from '../components/Tips/PitchCard';
import useFairId from '../hooks/fair/useFairId';
import useTips from '../hooks/useTips';
import { TIP_SECTIONS } from '../utils/tipArticles';

export default function TipsScreen() {
  const { t } = useTranslation('tips');
  const fairId = useFairId();
  const { tipsQuery, timezone, section, setSection, articles, openArticle } = useTips(fairId);

  return (
    <FairTabLayout fairId={fairId}>
      <QueryBoundary
        query={tipsQuery}
        errorTitle={t('loadFailed')}
        skeleton={<LoadingSkeleton blockHeights={[44, 108]} rowCount={4} />}
      >
        <ScrollContent onRefresh={tipsQuery.refetch}>
          <StaleDataCallout query={tipsQuery} timezone={timezone} />
          <SegmentedControl
            label={t('sectionLabel')}
            options={TIP_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          <PitchCard />
          <SectionTitle title={t(`sections.${section}`)} />
          {articles.length > 0 ? (
            <ArticleList articles={articles} onPressArticle={openArticle} />
          ) : (
            <EmptyView
              icon="bulb-outline"
              title={t('empty.title')}
              body={t('empty.body')}
              action={{
                label: t('empty.action'),
                isLoading: tipsQuery.isFetching,
                onPress: () => tipsQuery.refetch(),
              }}
            />
          )}
        </ScrollContent>
      </QueryBoundary>
    </FairTabLayout>
  );
}
