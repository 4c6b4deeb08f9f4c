import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectExpiredUser } from '../redux/slices/account';
import { signIn } from '../services/api/accounts.service';
import { signInSchema } from '../utils/accountForms';
import useAuthNavigation from './account/useAuthNavigation';
import useBookingDetour from './account/useBookingDetour';
import useSessionStart from './account/useSessionStart';
import useForm from './common/useForm';
import useServices from './common/useServices';

export default function useSignIn() {
  const { params } = useRoute();
  const { httpClient } = useServices();
  const expiredUser = useSelector(selectExpiredUser);
  const bookingDetour = useBookingDetour();
  const { openAuthScreen, switchAuthScreen } = useAuthNavigation();
  const { enterAccount } = useSessionStart();

  const form = useForm({
    initialValues: { email: params?.email || expiredUser?.email || '', password: '' },
    validationSchema: signInSchema,
    onSubmit: async (credentials) => enterAccount(await signIn(httpClient, credentials)),
  });

  return {
    form,
    bookingDetour,
    isSessionExpired: expiredUser !== null,
    openPasswordReset: () => openAuthScreen(ROUTES.passwordReset, form.values.email),
    openSignUp: () => switchAuthScreen(ROUTES.signUp, expiredUser ? '' : form.values.email),
  };
}
