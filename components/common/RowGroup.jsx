import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import SurfaceCard from './SurfaceCard';

/** A card with a divider between its children. */
export default function RowGroup({ children }) {
  return (
    <SurfaceCard style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
