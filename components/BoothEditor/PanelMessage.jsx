import useVoiceOverAlert from '../../hooks/common/useVoiceOverAlert';
import { Text } from '../common';

/** The line under a row of CompactFields: the message of `error`, or else `hint`. */
export default function PanelMessage({ error, hint }) {
  useVoiceOverAlert(error?.message);

  if (!error && !hint) return null;

  return (
    <Text
      role={error && 'alert'}
      aria-live="polite"
      variant="bodySmall"
      color="onSurfaceVariant"
      tone={error && 'error'}
    >
      {error?.message ?? hint}
    </Text>
  );
}
