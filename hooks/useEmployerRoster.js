import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../constants/routes';
import useSearchText from './common/useSearchText';
import useEmployerSave from './counselor/useEmployerSave';
import useEmployerSearch from './fair/useEmployerSearch';
import { useDirectoryQuery, useFairQuery } from './queries';

const NO_EMPLOYERS = [];

export default function useEmployerRoster(fairId) {
  const navigation = useNavigation();
  const { data: fair } = useFairQuery(fairId);
  const directoryQuery = useDirectoryQuery(fairId);
  const saveMutation = useEmployerSave(fairId);
  const { searchText, appliedSearchText, setSearchText } = useSearchText();
  // A switch shows its requested value while that is being saved.
  const [pendingValuesById, setPendingValuesById] = useState({});

  const visibleEmployers = useEmployerSearch(
    directoryQuery.data ?? NO_EMPLOYERS,
    appliedSearchText,
  );

  function setBookingEnabled(employerId, bookingEnabled) {
    // Two requests for one employer could reach the server in either order.
    if (pendingValuesById[employerId] !== undefined) return;
    const setPendingValue = (value) =>
      setPendingValuesById((valuesById) => ({ ...valuesById, [employerId]: value }));
    const clearPendingValue = () => setPendingValue(undefined);

    setPendingValue(bookingEnabled);
    saveMutation
      .mutateAsync({ employerId, bookingEnabled })
      .then(clearPendingValue, clearPendingValue);
  }

  return {
    fair,
    directoryQuery,
    visibleEmployers,
    searchText,
    setSearchText,
    isBookingEnabled: (employer) => pendingValuesById[employer.id] ?? employer.bookingEnabled,
    setBookingEnabled,
    openEditor: (employerId) => navigation.navigate(ROUTES.employerEditor, { fairId, employerId }),
    openImport: () => navigation.navigate(ROUTES.employerImport, { fairId }),
  };
}
