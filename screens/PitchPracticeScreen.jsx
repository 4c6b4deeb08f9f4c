import { ScreenLayout } from '../components/common';

export default function PitchPracticeScreen() {
  return <ScreenLayout />;
}
