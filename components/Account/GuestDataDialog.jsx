import useGuestData from '../../hooks/account/useGuestData';
import { ConfirmDialog } from '../common';

/** Belongs to no screen, because a slow sign-in can succeed after its screen has closed. */
export default function GuestDataDialog() {
  return <ConfirmDialog {...useGuestData().dialogProps} />;
}
