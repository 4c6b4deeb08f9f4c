import { ScreenLayout } from '../components/common';

export default function NotesScreen() {
  return <ScreenLayout />;
}
