import { ScreenLayout } from '../components/common';

export default function StudentDetailScreen() {
  return <ScreenLayout />;
}
