import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reuseEmployers } from '../../services/api/employerRoster.service';
import { showToast } from '../../services/toast';
import useApiMutation from '../common/useApiMutation';
import useSchoolEmployersQuery from './useSchoolEmployersQuery';
import useSetupKeys from './useSetupKeys';

export default function useEmployerReuse(fairId, listedEmployers) {
  const { t } = useTranslation('employerRoster');
  const { data: schoolEmployers = [] } = useSchoolEmployersQuery();
  const [isOpen, setIsOpen] = useState(false);
  const [checkedIds, setCheckedIds] = useState([]);

  const mutation = useApiMutation(reuseEmployers, {
    showsErrorInline: isOpen,
    invalidatedKeys: useSetupKeys(fairId).rosterKeys,
    onSuccess(_, { employerIds }) {
      setIsOpen(false);
      setCheckedIds([]);
      showToast({ title: t('reuse.added', { count: employerIds.length }) });
    },
  });

  const listedIds = new Set(listedEmployers.map(({ id }) => id));
  const employers = schoolEmployers.filter(({ id }) => !listedIds.has(id));
  // After a partial failure, the employers that were added leave the selection.
  const selectedIds = checkedIds.filter((id) => !listedIds.has(id));
  const areAllSelected = selectedIds.length === employers.length;

  function toggleEmployer(employerId) {
    const otherIds = selectedIds.filter((id) => id !== employerId);
    setCheckedIds(selectedIds.includes(employerId) ? otherIds : [...otherIds, employerId]);
  }

  return {
    employers,
    selectedIds,
    areAllSelected,
    isOpen,
    isAdding: mutation.isPending,
    error: mutation.error,
    setIsOpen,
    toggleEmployer,
    toggleAllEmployers: () => setCheckedIds(areAllSelected ? [] : employers.map(({ id }) => id)),
    addSelectedEmployers: () => mutation.mutate({ fairId, employerIds: selectedIds }),
  };
}
