import { ScreenLayout } from '../components/common';

export default function MyDayScreen() {
  return <ScreenLayout />;
}
