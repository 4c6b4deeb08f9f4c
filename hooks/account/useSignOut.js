import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnsyncedCount } from '../../redux/localData';
import { selectUnsavedEvaluationCount } from '../../redux/slices/evaluationDrafts';
import { selectPitch } from '../../redux/slices/preferences';
import { revokeToken } from '../../services/api/accounts.service';
import { formatSignOutLoss } from '../../utils/accountText';
import useServices from '../common/useServices';
import useSessionEnd from './useSessionEnd';

const SYNC_TIMEOUT_MS = 4000;

export default function useSignOut() {
  const { httpClient, recordSync, session, store } = useServices();
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const leaveAccount = useSessionEnd();
  const [isSyncing, setIsSyncing] = useState(false);
  const [lossText, setLossText] = useState('');

  async function syncWithTimeout() {
    setIsSyncing(true);
    const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
    await Promise.race([recordSync.syncNow(), timeout]);
    setIsSyncing(false);
  }

  function signOut() {
    setLossText('');
    // Signing out never waits for the server. An unrevoked token leaves the phone and then expires.
    if (session.getToken())
      revokeToken(httpClient, { headers: session.getHeaders() }).catch(() => {});
    leaveAccount(t('done'));
  }

  async function requestSignOut() {
    await syncWithTimeout();
    const state = store.getState();
    const loss = formatSignOutLoss({
      unsyncedCount: selectUnsyncedCount(state),
      evaluationCount: selectUnsavedEvaluationCount(state),
      pitch: selectPitch(state),
    });
    if (loss) setLossText(loss);
    else signOut();
  }

  return {
    isSyncing,
    requestSignOut,
    signOutDialogProps: {
      visible: lossText !== '',
      title: t('title'),
      body: lossText,
      confirmLabel: t('action'),
      isDestructive: true,
      onConfirm: signOut,
      onDismiss: () => setLossText(''),
    },
  };
}
