import { ScreenLayout } from '../components/common';

export default function EmployerRosterScreen() {
  return <ScreenLayout />;
}
