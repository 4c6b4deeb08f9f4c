import { ScreenLayout } from '../components/common';

export default function EmployerImportScreen() {
  return <ScreenLayout />;
}
