import { ScreenLayout } from '../components/common';

export default function InviteCodesScreen() {
  return <ScreenLayout />;
}
