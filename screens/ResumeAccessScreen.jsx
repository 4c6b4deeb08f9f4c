import { ScreenLayout } from '../components/common';

export default function ResumeAccessScreen() {
  return <ScreenLayout />;
}
