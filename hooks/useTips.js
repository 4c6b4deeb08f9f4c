import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../constants/routes';
import { sortArticles, TIP_SECTIONS } from '../utils/tipArticles';
import { useFairQuery, useTipsQuery } from './queries';

export default function useTips(fairId) {
  const navigation = useNavigation();
  const { data: fair } = useFairQuery(fairId);
  const tipsQuery = useTipsQuery();
  const [section, setSection] = useState(TIP_SECTIONS[0]);

  return {
    tipsQuery,
    timezone: fair?.timezone,
    section,
    setSection,
    articles: sortArticles(tipsQuery.data ?? []).filter((article) => article.section === section),
    openArticle: (article) => navigation.navigate(ROUTES.tipArticle, { articleId: article.id }),
  };
}
