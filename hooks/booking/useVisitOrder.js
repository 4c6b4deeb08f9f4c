import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import favoritesSlice from '../../redux/slices/favorites';
import { showToast } from '../../services/toast';
import {
  buildChangedOrderEdits,
  buildOrderEdits,
  moveVisit,
  sortVisitsByBooth,
} from '../../utils/daySchedule';
import useRecordEditor from '../offline/useRecordEditor';

/** Returns the three ways of reordering `visits`: by dragging, by one step and by booth. */
export default function useVisitOrder(visits) {
  const { t } = useTranslation('myDay');
  const editFavorites = useRecordEditor(favoritesSlice);
  const saveOrder = (orderedVisits) => editFavorites(buildChangedOrderEdits(orderedVisits));

  return {
    saveOrder,
    moveToIndex(fromIndex, toIndex) {
      saveOrder(moveVisit(visits, fromIndex, toIndex));
      const { visitNumber } = visits[toIndex];
      AccessibilityInfo.announceForAccessibility(t('stop', { visitNumber }));
    },
    sortByBooth() {
      saveOrder(sortVisitsByBooth(visits));
      showToast({
        title: t('sorted'),
        action: { label: t('undo'), onPress: () => editFavorites(buildOrderEdits(visits)) },
      });
    },
  };
}
