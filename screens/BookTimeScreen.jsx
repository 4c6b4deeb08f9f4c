import { ScreenLayout } from '../components/common';

export default function BookTimeScreen() {
  return <ScreenLayout />;
}
