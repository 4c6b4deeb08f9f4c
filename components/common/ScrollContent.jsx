import { useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { CARD_GAP, CONTENT_INSETS } from '../../constants/theme';
import useFocusedInputReveal from '../../hooks/common/useFocusedInputReveal';
import usePullToRefresh from '../../hooks/common/usePullToRefresh';

const CONTENT_STYLE = { ...CONTENT_INSETS, gap: CARD_GAP };

/**
 * A screen's scrolling stack of cards. `onRefresh` returns a promise and enables pull to refresh.
 * `ScrollComponent` is Reanimated's ScrollView where a gesture drives the scrolling.
 */
export default function ScrollContent({
  ref,
  onRefresh,
  ScrollComponent = ScrollView,
  ...scrollViewProps
}) {
  const refreshProps = usePullToRefresh(onRefresh);
  const ownRef = useRef(null);
  const scrollViewRef = ref ?? ownRef;
  const revealProps = useFocusedInputReveal(scrollViewRef);

  return (
    <ScrollComponent
      ref={scrollViewRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      {...revealProps}
      {...scrollViewProps}
    />
  );
}
