import { ScreenLayout } from '../components/common';

export default function FloorPlanScreen() {
  return <ScreenLayout />;
}
