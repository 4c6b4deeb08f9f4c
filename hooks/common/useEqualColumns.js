import { useState } from 'react';

// Below 100, so that a rounding error cannot wrap the last column.
const ROW_WIDTH_PERCENT = 99.9;

export function getColumnStyle(columnCount) {
  return { minWidth: `${ROW_WIDTH_PERCENT / columnCount}%` };
}

/**
 * Measures how many equal columns fit in a row, when each must hold the widest content plus
 * `columnPadding`. `maxColumnCount` is Infinity until the row has a layout.
 */
export default function useEqualColumns(columnPadding) {
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidthsByIndex, setContentWidthsByIndex] = useState({});
  const columnWidth = Math.max(0, ...Object.values(contentWidthsByIndex)) + columnPadding;

  return {
    maxColumnCount: Math.max(1, Math.floor(rowWidth / columnWidth)),
    measureRow: ({ nativeEvent }) => setRowWidth(nativeEvent.layout.width),
    measureContent: (index, { nativeEvent }) =>
      setContentWidthsByIndex((widths) => ({ ...widths, [index]: nativeEvent.layout.width })),
  };
}
