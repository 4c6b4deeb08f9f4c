import { useNavigation } from '@react-navigation/native';
import { sortArticles } from '../utils/tipArticles';
import { useTipsQuery } from './queries';

export default function useTipArticle(articleId) {
  const navigation = useNavigation();
  const tipsQuery = useTipsQuery();
  const articles = sortArticles(tipsQuery.data ?? []);
  const articleIndex = articles.findIndex(({ id }) => id === articleId);
  const nextArticle = articles[articleIndex + 1];

  return {
    tipsQuery,
    article: articles[articleIndex],
    nextArticle,
    // The next article takes this screen, so Back returns to the list in one step.
    openNextArticle: () => navigation.setParams({ articleId: nextArticle.id }),
    closeArticle: () => navigation.goBack(),
  };
}
