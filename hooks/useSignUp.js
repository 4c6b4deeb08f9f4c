import { useRoute } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';
import { signUp } from '../services/api/accounts.service';
import { buildRegistration, signUpSchema } from '../utils/accountForms';
import useAuthNavigation from './account/useAuthNavigation';
import useBookingDetour from './account/useBookingDetour';
import useSessionStart from './account/useSessionStart';
import useDiscardGuard from './common/useDiscardGuard';
import useForm from './common/useForm';
import useServices from './common/useServices';

export default function useSignUp() {
  const { params } = useRoute();
  const { httpClient } = useServices();
  const bookingDetour = useBookingDetour();
  const { switchAuthScreen } = useAuthNavigation();
  const { enterAccount } = useSessionStart();

  const form = useForm({
    initialValues: {
      role: 'student',
      displayName: '',
      email: params?.email ?? '',
      password: '',
      schoolId: '',
      inviteCode: '',
      title: '',
    },
    validationSchema: signUpSchema,
    onSubmit: createAccount,
  });
  const { displayName, email, password } = form.values;
  const { allowLeaving, discardDialogProps } = useDiscardGuard(Boolean(displayName || password));

  async function createAccount(values) {
    const session = await signUp(httpClient, buildRegistration(values));
    allowLeaving();
    await enterAccount(session, { isNewAccount: true });
  }

  function openSignIn() {
    allowLeaving();
    switchAuthScreen(ROUTES.signIn, email);
  }

  return { form, bookingDetour, discardDialogProps, openSignIn };
}
