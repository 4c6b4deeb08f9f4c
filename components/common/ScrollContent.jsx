import { RefreshControl, ScrollView } from 'react-native';
import { CARD_GAP, CONTENT_INSETS } from '../../constants/theme';
import usePullToRefresh from '../../hooks/usePullToRefresh';

const CONTENT_STYLE = { ...CONTENT_INSETS, gap: CARD_GAP };

/**
 * A screen's scrolling stack of cards. `onRefresh` returns a promise and enables pull to refresh.
 * `ScrollComponent` is Reanimated's ScrollView where a gesture drives the scrolling.
 */
export default function ScrollContent({
  onRefresh,
  ScrollComponent = ScrollView,
  ...scrollViewProps
}) {
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <ScrollComponent
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      {...scrollViewProps}
    />
  );
}
