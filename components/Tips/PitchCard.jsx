import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ROUTES } from '../../constants/routes';
import { PITCH_SECONDS } from '../../utils/pitch';
import { Icon, Touchable } from '../common';
import PitchHero from './PitchHero';

/** Opens pitch practice. */
export default function PitchCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation('tips');

  return (
    <Touchable onPress={() => navigation.navigate(ROUTES.pitchPractice)}>
      <PitchHero title={t('pitch.title')} body={t('pitch.summary', { seconds: PITCH_SECONDS })}>
        <View style={[styles.ring, { borderColor: colors.onHeroVariant }]}>
          <Icon name="play" size={24} color="onHero" />
        </View>
      </PitchHero>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: 32,
    borderWidth: 5,
  },
});
