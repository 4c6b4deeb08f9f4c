import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import CompactField from '../../components/BoothEditor/CompactField';
import { ConfirmDialog, SegmentedControl, StatRow } from '../../components/common';
import renderComponent, { fireLayout } from '../../test/renderComponent';

const getStyle = (element) => StyleSheet.flatten(element.props.style);

/** Returns the rounded minimum width of each element with `role`, as a percentage of its row. */
function getWidthPercentages(role) {
  return screen
    .getAllByRole(role)
    .map((element) => Math.round(parseFloat(getStyle(element).minWidth ?? 0)));
}

describe('a StatRow of four in 324 points', () => {
  const stats = ['New', 'Updated', 'Skipped', 'Need a fix'].map((label) => ({ value: 1, label }));

  it.each([
    [60, 25],
    [100, 50],
    [200, 100],
  ])(
    'with a label of %d points gives every column %d percent',
    async (width, expectedPercentage) => {
      await renderComponent(<StatRow stats={stats} />);

      fireLayout(screen.UNSAFE_getByType(StatRow).findByType(View), { width: 324 });
      fireLayout(screen.getByText('Need a fix'), { width });

      expect(getWidthPercentages('group')).toEqual(Array(4).fill(expectedPercentage));
    },
  );
});

describe('a SegmentedControl of three in 358 points', () => {
  const options = ['All', 'To follow up', 'Done'].map((label) => ({ value: label, label }));

  it.each([
    ['has equal segments when every label fits', 100, 33],
    ['sizes the segments by their labels when one needs more than a third', 110, 0],
  ])('%s', async (_, width, expectedPercentage) => {
    await renderComponent(<SegmentedControl label="Show" options={options} value="All" />);

    fireLayout(screen.getByLabelText('Show'), { width: 358 });
    fireLayout(screen.getByText('To follow up'), { width });

    expect(getWidthPercentages('radio')).toEqual(Array(3).fill(expectedPercentage));
  });
});

it('limits the height of a dialog in points of the window', async () => {
  await renderComponent(<ConfirmDialog visible title="Discard?" confirmLabel="Discard" />);

  const { maxHeight } = getStyle(screen.UNSAFE_getByType(Dialog));

  expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
});

it('gives a compact field a flex basis that follows the font scale', async () => {
  await renderComponent(<CompactField label="Width" prefix="W" minWidth={54} />);

  const { flexBasis } = getStyle(screen.UNSAFE_getByType(CompactField).findByType(View));

  expect(flexBasis).toBe(54 * Dimensions.get('window').fontScale);
});
