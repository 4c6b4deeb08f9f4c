import { StyleSheet, View } from 'react-native';
import { HeroCard, Text } from '../common';

/** `children` is the ring beside the texts. */
export default function PitchHero({ title, body, children }) {
  return (
    <HeroCard style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="headlineSmall" color="onHero">
          {title}
        </Text>
        <Text variant="bodyMedium" color="onHeroVariant">
          {body}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 4 },
});
