import useLiveUpdates from '../hooks/useLiveUpdates';
import usePushToasts from '../hooks/usePushToasts';
import useRecordSync from '../hooks/useRecordSync';
import useReminders from '../hooks/useReminders';
import useSessionMonitor from '../hooks/useSessionMonitor';
import useStorageMonitor from '../hooks/useStorageMonitor';
import GuestDataDialog from './Account/GuestDataDialog';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export default function BackgroundTasks() {
  useSessionMonitor();
  useStorageMonitor();
  useRecordSync();
  useLiveUpdates();
  useReminders();
  usePushToasts();
  return <GuestDataDialog />;
}
