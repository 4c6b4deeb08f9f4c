import { screen, within } from '@testing-library/react-native';
import { CardSegment, EmployerLogo } from '../components/common';

/** Returns the names of the mounted employer rows, in list order. */
export function getListedNames() {
  // A recycled row keeps its position in the tree, so only its cell's index gives the list order.
  const getListIndex = (element) => element.props.index ?? getListIndex(element.parent);
  return screen
    .queryAllByTestId('employer-row')
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((row) => within(row).UNSAFE_getByType(EmployerLogo).props.name);
}

function collectProps(row) {
  return row.findAll(() => true).map((element) => element.props);
}

/** Returns the number of list rows in which any component renders while `runAction` runs. */
export async function countRenderedRows(runAction) {
  const rows = screen.UNSAFE_getAllByType(CardSegment);
  // A render gives the elements that it returns new props objects.
  const previousProps = new Set(rows.flatMap(collectProps));
  await runAction();
  return rows.filter((row) => collectProps(row).some((props) => !previousProps.has(props))).length;
}
