import { ScreenLayout } from '../components/common';

export default function SignUpScreen() {
  return <ScreenLayout />;
}
