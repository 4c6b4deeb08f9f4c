import { ScreenLayout } from '../components/common';

export default function ProfileScreen() {
  return <ScreenLayout />;
}
