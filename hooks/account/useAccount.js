import { useSelector } from 'react-redux';
import { selectOwnerId, selectUser } from '../../redux/slices/account';

/** `user` is null for a guest or an expired session. `ownerId` keys local data and queries. */
export default function useAccount() {
  return { user: useSelector(selectUser), ownerId: useSelector(selectOwnerId) };
}
