import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          isPlain
          color="onSurfaceMuted"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('hidePassword') : t('showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
