import { ScreenLayout } from '../components/common';

export default function NoteEditorScreen() {
  return <ScreenLayout />;
}
