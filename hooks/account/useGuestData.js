import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { adoptGuestData } from '../../redux/actions';
import { selectGuestDataCounts } from '../../redux/localData';
import {
  GUEST_OWNER_ID,
  selectIsGuestDataPromptOpen,
  setGuestDataPromptOpen,
} from '../../redux/slices/account';
import { selectPitch } from '../../redux/slices/preferences';
import { formatGuestData } from '../../utils/accountText';
import useAccount from './useAccount';

function selectAdoptablePitch(state) {
  return selectPitch(state) ? '' : selectPitch(state, GUEST_OWNER_ID);
}

/** `summary` names the guest data that a signed-in student can add, and is empty without any. */
export default function useGuestData() {
  const dispatch = useDispatch();
  const { t } = useTranslation('account', { keyPrefix: 'guestData' });
  const { user } = useAccount();
  const counts = useSelector(selectGuestDataCounts);
  const pitch = useSelector(selectAdoptablePitch);
  const isPromptOpen = useSelector(selectIsGuestDataPromptOpen);
  const summary = user?.role === 'student' ? formatGuestData({ ...counts, pitch }) : '';
  const closePrompt = () => dispatch(setGuestDataPromptOpen(false));

  return {
    summary,
    openPrompt: () => dispatch(setGuestDataPromptOpen(true)),
    dialogProps: {
      visible: isPromptOpen && summary !== '',
      title: t('title'),
      body: t('body', { summary }),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      onDismiss: closePrompt,
      onConfirm() {
        dispatch(adoptGuestData(user.id));
        closePrompt();
      },
    },
  };
}
