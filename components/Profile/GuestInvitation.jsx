import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoothIllustration from '../Account/BoothIllustration';
import { Button, HeroCard, Text } from '../common';

export default function GuestInvitation({ onSignIn, onSignUp }) {
  const { t } = useTranslation('profile');

  return (
    <>
      <HeroCard style={styles.card}>
        <BoothIllustration height={84} />
        <View style={styles.texts}>
          <Text role="heading" variant="headlineSmall" color="onHero" style={styles.centered}>
            {t('guest.title')}
          </Text>
          <Text variant="bodyMedium" color="onHeroVariant" style={styles.centered}>
            {t('guest.body')}
          </Text>
        </View>
      </HeroCard>
      <Button label={t('account:signIn.submit')} onPress={onSignIn} />
      <Button variant="outlined" label={t('account:signIn.alternativeAction')} onPress={onSignUp} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingHorizontal: 0 },
  texts: { gap: 4, paddingHorizontal: 20 },
  centered: { textAlign: 'center' },
});
