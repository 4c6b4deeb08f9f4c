import { ScreenLayout } from '../components/common';

export default function TipArticleScreen() {
  return <ScreenLayout />;
}
