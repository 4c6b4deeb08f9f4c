import { ScreenLayout } from '../components/common';

export default function EmployerEditorScreen() {
  return <ScreenLayout />;
}
