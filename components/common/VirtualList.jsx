import { RefreshControl } from 'react-native';
import { CONTENT_INSETS } from '../../constants/theme';
import usePullToRefresh from '../../hooks/common/usePullToRefresh';
import GuardedFlashList from './GuardedFlashList';

// With position maintenance on, clearing a search scrolls the list to its end.
const NO_POSITION_MAINTENANCE = { disabled: true };

/** A screen's long list. `onRefresh` returns a promise and enables pull to refresh. */
export default function VirtualList({ onRefresh, ...listProps }) {
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <GuardedFlashList
      contentContainerStyle={CONTENT_INSETS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      {...listProps}
    />
  );
}
