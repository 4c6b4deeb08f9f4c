import { ScreenLayout } from '../components/common';

export default function StudentsScreen() {
  return <ScreenLayout />;
}
