import { ScreenLayout } from '../components/common';

export default function FairEditorScreen() {
  return <ScreenLayout />;
}
