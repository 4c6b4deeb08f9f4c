import { ScreenLayout } from '../components/common';

export default function RecruiterConsoleScreen() {
  return <ScreenLayout />;
}
