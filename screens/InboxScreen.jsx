import { ScreenLayout } from '../components/common';

export default function InboxScreen() {
  return <ScreenLayout />;
}
