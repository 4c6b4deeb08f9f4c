import { ScreenLayout } from '../components/common';

export default function EmployerListScreen() {
  return <ScreenLayout />;
}
