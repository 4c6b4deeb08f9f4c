import { ScreenLayout } from '../components/common';

export default function EmployerDetailScreen() {
  return <ScreenLayout />;
}
