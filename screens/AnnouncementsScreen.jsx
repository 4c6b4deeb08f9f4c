import { ScreenLayout } from '../components/common';

export default function AnnouncementsScreen() {
  return <ScreenLayout />;
}
