import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ExpiredSessionCallout from '../components/Account/ExpiredSessionCallout';
import { Button, Callout, ScreenLayout, ScrollContent, Text } from '../components/common';
import AccountActions from '../components/Profile/AccountActions';
import AppearanceSection from '../components/Profile/AppearanceSection';
import GuestDataRow from '../components/Profile/GuestDataRow';
import GuestInvitation from '../components/Profile/GuestInvitation';
import IdentityCard from '../components/Profile/IdentityCard';
import OfflineAccountCallout from '../components/Profile/OfflineAccountCallout';
import ResumeSection from '../components/Profile/ResumeSection';
import SharingSection from '../components/Profile/SharingSection';
import useProfile from '../hooks/useProfile';

export default function ProfileScreen() {
  const { t } = useTranslation('profile');
  const {
    user,
    expiredUser,
    bookingDetour,
    refreshAccount,
    openEditor,
    openResumeAccess,
    openSignIn,
    openSignUp,
  } = useProfile();
  const isGuest = !user && !expiredUser;

  return (
    <ScreenLayout title={t('common:profile')}>
      <ScrollContent onRefresh={refreshAccount}>
        {isGuest && <GuestInvitation onSignIn={openSignIn} onSignUp={openSignUp} />}
        {expiredUser && (
          <>
            <IdentityCard user={expiredUser} />
            <ExpiredSessionCallout />
            <Button label={t('signInAgain')} onPress={openSignIn} />
          </>
        )}
        {user && (
          <>
            <OfflineAccountCallout />
            {bookingDetour && (
              <Callout
                tone="brand"
                icon="calendar-outline"
                title={t('resume.promptTitle')}
                body={t('resume.promptBody', { employerName: bookingDetour.employerName })}
              />
            )}
            <IdentityCard user={user} onPress={openEditor} />
            <GuestDataRow />
          </>
        )}
        {user?.role === 'student' && (
          <>
            <ResumeSection resume={user.resume} />
            <SharingSection student={user} onOpenAccess={openResumeAccess} />
          </>
        )}
        <AppearanceSection />
        {!isGuest && <AccountActions isSessionExpired={!user} />}
        <Text variant="bodySmall" color="onSurfaceMuted" style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 4, textAlign: 'center' },
});
