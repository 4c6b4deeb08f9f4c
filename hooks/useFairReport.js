import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';
import { describeBookingsCsv } from '../services/api/exports.service';
import useFileShare from './common/useFileShare';
import useIsOnline from './common/useIsOnline';
import useReportQuery from './counselor/useReportQuery';
import { useFairQuery } from './queries';

function findExportRestriction(report, isOnline) {
  if (!isOnline) return 'offline';
  return report?.bookingCount === 0 ? 'noBookings' : undefined;
}

export default function useFairReport(fairId) {
  const navigation = useNavigation();
  const fairQuery = useFairQuery(fairId);
  const reportQuery = useReportQuery(fairId);
  const fileShare = useFileShare();

  return {
    fairQuery,
    reportQuery,
    fair: fairQuery.data,
    report: reportQuery.data,
    exportRestriction: findExportRestriction(reportQuery.data, useIsOnline()),
    isExporting: fileShare.isPending,
    exportBookings: () => fileShare.mutate(describeBookingsCsv(fairQuery.data)),
    openInviteCodes: (employerId) => navigation.navigate(ROUTES.inviteCodes, { employerId }),
  };
}
