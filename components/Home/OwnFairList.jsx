import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import useNow from '../../hooks/common/useNow';
import useServices from '../../hooks/common/useServices';
import { useOwnFairsQuery } from '../../hooks/queries';
import { groupFairsByPhase } from '../../utils/fairGroups';
import {
  ListRow,
  LoadingSkeleton,
  QueryBoundary,
  RowGroup,
  ScrollContent,
  SectionTitle,
  StaleDataCallout,
} from '../common';

/** The body of a recruiter's or counselor's home. `renderFair(fair, phase)` returns one card. */
export default function OwnFairList({ emptyView, renderFair }) {
  const navigation = useNavigation();
  const { t } = useTranslation('fairs');
  const { queryClient } = useServices();
  const fairsQuery = useOwnFairsQuery();
  const fairGroups = groupFairsByPhase(fairsQuery.data ?? [], useNow());
  const sections = Object.entries(fairGroups).filter(([, fairs]) => fairs.length > 0);
  // A card may have queries of its own.
  const refreshQueries = () => queryClient.refetchQueries({ type: 'active' });

  return (
    <QueryBoundary
      query={fairsQuery}
      errorTitle={t('listFailed')}
      skeleton={<LoadingSkeleton blockHeights={[124, 124]} rowCount={1} />}
    >
      <ScrollContent onRefresh={refreshQueries}>
        <StaleDataCallout query={fairsQuery} />
        {sections.length === 0 && emptyView}
        {sections.map(([phase, fairs]) => (
          <Fragment key={phase}>
            <SectionTitle title={t(phase)} />
            {fairs.map((fair) => (
              <Fragment key={fair.id}>{renderFair(fair, phase)}</Fragment>
            ))}
          </Fragment>
        ))}
        <RowGroup>
          <ListRow
            icon="compass-outline"
            title={t('allFairs.title')}
            subtitle={t('allFairs.detail')}
            onPress={() => navigation.navigate(ROUTES.fairList)}
          />
        </RowGroup>
      </ScrollContent>
    </QueryBoundary>
  );
}
