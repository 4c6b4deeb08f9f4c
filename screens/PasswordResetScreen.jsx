import { ScreenLayout } from '../components/common';

export default function PasswordResetScreen() {
  return <ScreenLayout />;
}
