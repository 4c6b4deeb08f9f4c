import { useTranslation } from 'react-i18next';
import { getGroupValues } from '../../utils/employerFilters';
import { formatGroupValue } from '../../utils/employerLabels';
import { SurfaceCard } from '../common';
import TagSection from './TagSection';

export default function HiringCard({ employer }) {
  const { t } = useTranslation('employers');
  const getLabels = (group) =>
    getGroupValues(employer, group).map((value) => formatGroupValue(group, value));

  return (
    <SurfaceCard>
      <TagSection
        tone="brand"
        title={t('detail.positions')}
        labels={getLabels('positionTypes')}
        emptyText={t('detail.notListed')}
      />
      {employer.jobTitles.length > 0 && (
        <TagSection title={t('detail.jobTitles')} labels={employer.jobTitles} />
      )}
      <TagSection
        title={t('detail.majors')}
        labels={employer.majors}
        emptyText={t('detail.allMajors')}
      />
      <TagSection
        tone="success"
        title={t('filters.groups.workAuthorizations')}
        labels={getLabels('workAuthorizations')}
        emptyText={t('detail.notListed')}
      />
    </SurfaceCard>
  );
}
