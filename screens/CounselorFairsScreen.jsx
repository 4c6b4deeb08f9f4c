import { ScreenLayout } from '../components/common';

export default function CounselorFairsScreen() {
  return <ScreenLayout />;
}
