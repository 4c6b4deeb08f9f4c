import { ScreenLayout } from '../components/common';

export default function BoothEditorScreen() {
  return <ScreenLayout />;
}
