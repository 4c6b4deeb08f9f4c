import { StyleSheet, View } from 'react-native';
import { formatAffiliation } from '../../utils/accountText';
import { Icon, InitialsAvatar, SurfaceCard, Text, Touchable } from '../common';

export default function IdentityCard({ user, onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container {...(onPress && { onPress })}>
      <SurfaceCard style={styles.card}>
        <InitialsAvatar isPrimary name={user.displayName} size={56} />
        <View style={styles.texts}>
          <Text variant="titleLarge">{user.displayName}</Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {formatAffiliation(user, user.schoolName ?? user.employerName)}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />}
      </SurfaceCard>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
