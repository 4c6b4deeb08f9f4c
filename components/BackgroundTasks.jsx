import useSessionMonitor from '../hooks/account/useSessionMonitor';
import useLiveUpdates from '../hooks/live/useLiveUpdates';
import usePushToasts from '../hooks/live/usePushToasts';
import useReminders from '../hooks/live/useReminders';
import useRecordSync from '../hooks/offline/useRecordSync';
import useStorageMonitor from '../hooks/offline/useStorageMonitor';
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
