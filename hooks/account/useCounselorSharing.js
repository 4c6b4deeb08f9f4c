import { updateProfile } from '../../services/api/accounts.service';
import useProfileMutation from './useProfileMutation';

/** `isEnabled` follows a change at once, and returns to the saved value if saving fails. */
export default function useCounselorSharing(student) {
  const { mutate, isPending, variables } = useProfileMutation(updateProfile);

  return {
    isEnabled: (isPending ? variables : student).counselorSharingEnabled,
    isSaving: isPending,
    setIsEnabled: (counselorSharingEnabled) => mutate({ counselorSharingEnabled }),
  };
}
