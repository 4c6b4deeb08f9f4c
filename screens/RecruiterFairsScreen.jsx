import { ScreenLayout } from '../components/common';

export default function RecruiterFairsScreen() {
  return <ScreenLayout />;
}
