import { ScreenLayout } from '../components/common';

export default function CounselorConsoleScreen() {
  return <ScreenLayout />;
}
