import { ScreenLayout } from '../components/common';

export default function SignInScreen() {
  return <ScreenLayout />;
}
