import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEFAULT_DELAY_MS = 80;

/** `searchText` follows each keystroke; `appliedSearchText` follows once typing pauses. */
export default function useSearchText(delayMs = DEFAULT_DELAY_MS) {
  const [searchText, setInputText] = useState('');
  const [appliedSearchText, setAppliedSearchText] = useState('');
  const applySearchText = useMemo(() => debounce(setAppliedSearchText, delayMs), [delayMs]);

  useEffect(() => applySearchText.cancel, [applySearchText]);

  function setSearchText(text) {
    setInputText(text);
    applySearchText(text);
    if (text === '') applySearchText.flush();
  }

  return { searchText, appliedSearchText, setSearchText };
}
