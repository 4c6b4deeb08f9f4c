import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ placeholder, value, onChangeText, style }) {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      style={style}
      trailing={
        value !== '' && (
          <IconButton
            isPlain
            color="onSurfaceMuted"
            icon="close-circle"
            label={t('clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
