import { StyleSheet, View } from 'react-native';
import { EmployerLogo, Text, WrapRow } from '../common';

/** `children` are tags. */
export default function EmployerHeading({ employer, subtitle, children }) {
  return (
    <View style={styles.heading}>
      <EmployerLogo name={employer.name} logoUrl={employer.logoUrl} size={68} />
      <View style={styles.texts}>
        <Text role="heading" variant="headlineSmall">
          {employer.name}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
        {children && <WrapRow style={styles.tags}>{children}</WrapRow>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, justifyContent: 'center' },
  tags: { marginTop: 4 },
});
