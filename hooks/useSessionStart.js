import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { adoptGuestData } from '../redux/actions';
import { selectGuestDataCounts } from '../redux/localData';
import { GUEST_OWNER_ID, selectOwnerId } from '../redux/slices/account';
import { selectPitch } from '../redux/slices/preferences';
import { openSession } from '../services/account/sessionLifecycle';
import { formatGuestData } from '../utils/accountText';
import useAuthNavigation from './useAuthNavigation';
import useServices from './useServices';

/**
 * The steps after the server has accepted a sign-in or sign-up.
 * Render `<ConfirmDialog {...guestDataDialogProps} />`.
 */
export default function useSessionStart() {
  const services = useServices();
  const { t } = useTranslation('account');
  const { leaveAuthScreens } = useAuthNavigation();
  const [guestDataPrompt, setGuestDataPrompt] = useState(null);

  /** Resolves to whether the student wants the data that the guest holds in `guestState`. */
  async function confirmGuestData(guestState) {
    const summary = formatGuestData({
      ...selectGuestDataCounts(guestState),
      pitch: selectPitch(guestState),
    });
    if (!summary) return false;

    const isConfirmed = await new Promise((resolve) => setGuestDataPrompt({ summary, resolve }));
    setGuestDataPrompt(null);
    return isConfirmed;
  }

  async function enterAccount({ token, user }, { isNewAccount = false } = {}) {
    const formerState = services.store.getState();
    const formerOwnerId = selectOwnerId(formerState);
    const wasGuest = formerOwnerId === GUEST_OWNER_ID;
    const isStudent = user.role === 'student';

    await openSession(services, { token, user });
    if (isStudent && wasGuest && (isNewAccount || (await confirmGuestData(formerState)))) {
      services.store.dispatch(adoptGuestData(user.id));
    }
    // Screens that another account left open can still show its data.
    const keepsOpenScreens = isStudent && (wasGuest || formerOwnerId === user.id);
    leaveAuthScreens(user, { keepsOpenScreens });
  }

  return {
    enterAccount,
    guestDataDialogProps: {
      visible: guestDataPrompt !== null,
      title: t('guestData.title'),
      body: t('guestData.body', { summary: guestDataPrompt?.summary }),
      confirmLabel: t('guestData.confirm'),
      cancelLabel: t('guestData.cancel'),
      onConfirm: () => guestDataPrompt.resolve(true),
      onDismiss: () => guestDataPrompt.resolve(false),
    },
  };
}
