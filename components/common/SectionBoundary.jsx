import { useTranslation } from 'react-i18next';
import Callout from './Callout';

/** The QueryBoundary of one section, whose failure leaves the rest of the screen usable. */
export default function SectionBoundary({ query, skeleton, errorTitle, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children;
  if (!query.isError) return skeleton;

  const retryAction = { label: t('tryAgain'), onPress: () => query.refetch() };
  return <Callout tone="warning" title={errorTitle} action={retryAction} />;
}
