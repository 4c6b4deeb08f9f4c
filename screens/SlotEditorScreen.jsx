import { ScreenLayout } from '../components/common';

export default function SlotEditorScreen() {
  return <ScreenLayout />;
}
