import { ScreenLayout } from '../components/common';

export default function CandidateScreen() {
  return <ScreenLayout />;
}
