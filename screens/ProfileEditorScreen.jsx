import { ScreenLayout } from '../components/common';

export default function ProfileEditorScreen() {
  return <ScreenLayout />;
}
