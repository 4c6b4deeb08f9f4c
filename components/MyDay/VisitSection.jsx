import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import useVisitOrder from '../../hooks/booking/useVisitOrder';
import useServices from '../../hooks/common/useServices';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { RowGroup, SectionTitle, SurfaceCard, TextButton } from '../common';
import VisitRow from './VisitRow';
import WithdrawnFavoriteRow from './WithdrawnFavoriteRow';

// Long enough that a flick which starts on a handle still scrolls.
const DRAG_ACTIVATION_DELAY_MS = 80;

function getVisitKey(visit) {
  return visit.employer.id;
}

/** `scrollViewRef` is the animated ref of the scroll view that follows a dragged row. */
function VisitSection({ fairId, visits, withdrawnFavorites, scrollViewRef }) {
  const { t } = useTranslation('myDay');
  const { haptics } = useServices();
  const { openEmployer } = useFairNavigation(fairId);
  const { saveOrder, moveToIndex, sortByBooth } = useVisitOrder(visits);

  return (
    <>
      <SectionTitle
        title={t('boothsToVisit')}
        action={visits.length > 1 && <TextButton label={t('sortByBooth')} onPress={sortByBooth} />}
      />
      {visits.length > 0 && (
        <SurfaceCard style={styles.card}>
          <Sortable.Grid
            data={visits}
            keyExtractor={getVisitKey}
            renderItem={({ item: visit, index }) => (
              <VisitRow
                visit={visit}
                isFirst={index === 0}
                isLast={index === visits.length - 1}
                onPress={() => openEmployer(visit.employer.id)}
                onMove={(offset) => moveToIndex(index, index + offset)}
              />
            )}
            customHandle
            dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
            enableActiveItemSnap={false}
            activeItemScale={1.02}
            itemsLayoutTransitionMode="reorder"
            overDrag="vertical"
            scrollableRef={scrollViewRef}
            onDragStart={() => haptics.playImpact()}
            onOrderChange={() => haptics.playSelection()}
            onDragEnd={({ data }) => saveOrder(data)}
          />
        </SurfaceCard>
      )}
      {withdrawnFavorites.length > 0 && (
        <RowGroup>
          {withdrawnFavorites.map((favorite) => (
            <WithdrawnFavoriteRow
              key={favorite.employerId}
              favorite={favorite}
              onPress={() => openEmployer(favorite.employerId)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});

// Every row is mounted, so a refetch that changes nothing must not render them again.
export default memo(VisitSection);
