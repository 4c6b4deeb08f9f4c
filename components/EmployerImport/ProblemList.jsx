import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblems } from '../../utils/importProblems';
import { Callout, TextButton } from '../common';

const COLLAPSED_GROUP_COUNT = 3;

export default function ProblemList({ problems, tone }) {
  const { t } = useTranslation('employerImport');
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = describeProblems(problems);
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  const hiddenCount = groups.length - visibleGroups.length;

  return (
    <>
      {visibleGroups.map(({ key, title, body }) => (
        <Callout key={key} tone={tone} title={title} body={body} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon="chevron-down"
          label={t('showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
