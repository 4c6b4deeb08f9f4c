import { focusManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import useServices from './useServices';

const SAVE_DELAY_MS = 250;
const MAX_SAVE_DELAY_MS = 1000;

/**
 * Returns `scheduleSave(save)`, with lodash's `flush` and `cancel`. The latest `save` runs when
 * typing pauses, and at once when the screen closes or the app leaves the foreground.
 */
export default function useAutosave() {
  const { persistor } = useServices();

  const [scheduleSave] = useState(() => {
    function runSave(save) {
      save();
      persistor.flush();
    }
    return debounce(runSave, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  });

  useEffect(() => {
    const unsubscribeFocus = focusManager.subscribe(scheduleSave.flush);
    return () => {
      unsubscribeFocus();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  return scheduleSave;
}
