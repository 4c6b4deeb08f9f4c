import { View } from 'react-native';
import { computeBlockCells, createBlockShapes } from '../../utils/boothBlock';
import BoothLayer from '../PlanView/BoothLayer';

const REGION = { x: 0, y: 0, w: 68, h: 46 };
const SAMPLE_BLOCK = {
  rectangle: { x: 1, y: 1, w: 66, h: 44 },
  rowCount: 2,
  columnCount: 3,
  firstCode: '1',
};

/** Six booths, numbered from `startCorner` in `direction`. */
export default function NumberingDiagram({ startCorner, direction }) {
  const cells = computeBlockCells({ ...SAMPLE_BLOCK, startCorner, direction });
  const shapes = createBlockShapes(cells, []).map((shape, index) => ({
    ...shape,
    appearance: index === 0 ? 'matched' : 'normal',
  }));

  return (
    <View aria-hidden>
      <BoothLayer hasLabels shapes={shapes} region={REGION} pointsPerPixel={1} />
    </View>
  );
}
