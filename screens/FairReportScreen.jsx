import { ScreenLayout } from '../components/common';

export default function FairReportScreen() {
  return <ScreenLayout />;
}
