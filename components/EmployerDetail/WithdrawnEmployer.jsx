import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import useFairNavigation from '../../hooks/fair/useFairNavigation';
import { EmptyView, LoadingSkeleton } from '../common';
import EmployerNotes from '../Notes/EmployerNotes';
import EmployerHeading from './EmployerHeading';

/** `employer` is `{ id, name }`, or undefined if the student has no record that names it. */
export default function WithdrawnEmployer({ fairId, employer, isRefreshing }) {
  const { t } = useTranslation('employers');
  const { openTab } = useFairNavigation(fairId);

  // A link can name an employer that is newer than the stored directory.
  if (!employer && isRefreshing) return <LoadingSkeleton />;

  return (
    <>
      {employer && <EmployerHeading employer={employer} />}
      <EmptyView
        icon="exit-outline"
        title={t('common:noLongerAttending')}
        body={t('detail.withdrawnBody')}
        action={{ label: t('detail.browseEmployers'), onPress: () => openTab(ROUTES.employerList) }}
      />
      {employer && <EmployerNotes fairId={fairId} employer={employer} />}
    </>
  );
}
