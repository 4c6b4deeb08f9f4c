import { ScreenLayout } from '../components/common';

export default function TipsScreen() {
  return <ScreenLayout />;
}
