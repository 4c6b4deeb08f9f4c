import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useServices from '../../hooks/common/useServices';
import InitialsAvatar from './InitialsAvatar';

/** Shows the initials of `name` until the image at `logoUrl`, if there is one, has loaded. */
export default function EmployerLogo({ name, logoUrl, size = 48 }) {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  // A recycled list row keeps its state, so this holds the URL instead of a flag.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const radius = size / 4;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <InitialsAvatar name={name} size={size} radius={radius} />
      {Boolean(logoUrl) && (
        <Image
          source={{ uri: `${apiUrl}${logoUrl}` }}
          recyclingKey={logoUrl}
          cachePolicy="memory-disk"
          contentFit="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: radius },
            loadedUrl === logoUrl && { backgroundColor: colors.imageBackground },
          ]}
        />
      )}
    </View>
  );
}
