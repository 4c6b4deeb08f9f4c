// When its data shrinks, FlashList can look up the layout of a row that no longer exists, and
// throws from that row's layout event or from its own render.

import { FlashList } from '@shopify/flash-list';
import { Component } from 'react';
import { View } from 'react-native';

function isStaleIndexError(error) {
  return error.message === 'index out of bounds, not enough layouts';
}

/** Ignores the layout event of a row that was removed while the event was queued. */
function GuardedCell({ onLayout, ...viewProps }) {
  function handleLayout(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!isStaleIndexError(error)) throw error;
    }
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

/** React remounts a boundary's children after an error, which discards the stale rows. */
class StaleIndexBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error && !isStaleIndexError(error)) throw error;
    return this.props.children;
  }
}

export default function GuardedFlashList(listProps) {
  return (
    <StaleIndexBoundary>
      <FlashList CellRendererComponent={GuardedCell} {...listProps} />
    </StaleIndexBoundary>
  );
}
