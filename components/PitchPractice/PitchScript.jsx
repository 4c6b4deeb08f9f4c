import { StyleSheet } from 'react-native';
import { SurfaceCard, Text } from '../common';

/** The pitch, in type large enough to read at arm's length. */
export default function PitchScript({ pitch }) {
  if (pitch.trim() === '') return null;

  return (
    <SurfaceCard>
      <Text style={styles.script}>{pitch}</Text>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  script: { fontSize: 19, lineHeight: 28 },
});
