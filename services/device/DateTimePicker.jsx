import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { USES_24_HOUR_CLOCK } from '../../localization/clockStyle';
import { formatWallClock, parseWallClock } from '../../utils/wallClock';

/** `mode` is 'date' or 'time'. `value` and the argument of `onChange` are wall clock strings. */
function getNativeProps({ mode, value, onChange }) {
  return {
    mode,
    value: parseWallClock(value, mode),
    onValueChange: (event, date) => onChange(formatWallClock(date, mode)),
  };
}

function InlinePicker(props) {
  const themeVariant = props.isDark ? 'dark' : 'light';
  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      display="spinner"
      themeVariant={themeVariant}
    />
  );
}

// The dialog opens once per mount: opening it again on a render would reset the user's selection.
function DialogPicker(props) {
  const openDialog = useEffectEvent(() => {
    const { onDismiss } = props;
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: USES_24_HOUR_CLOCK,
      onDismiss,
      // Otherwise a dialog that failed to open would leave its field open and unusable.
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    // A link or an expired session can close the screen under the dialog.
    return () => {
      DateTimePickerAndroid.dismiss(props.mode);
    };
  }, [props.mode]);

  return null;
}

// A dialog reports one value and closes itself. An inline picker is placed in a sheet.
DialogPicker.isDialog = true;

export default Platform.select({ android: DialogPicker, default: InlinePicker });
