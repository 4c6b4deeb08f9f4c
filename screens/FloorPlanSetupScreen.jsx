import { ScreenLayout } from '../components/common';

export default function FloorPlanSetupScreen() {
  return <ScreenLayout />;
}
