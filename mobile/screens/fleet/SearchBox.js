import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { TextBox } from '../../components/form/index.js';

const SEARCH_DELAY_MS = 250;

/** Calls `onSearch`, a stable function, when the user pauses in typing. */
export function SearchBox({ onSearch }) {
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);
  return (
    <TextBox
      label="Search"
      placeholder="Driver or vehicle"
      maxLength={120}
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={(text) => scheduleSearch(text.trim())}
    />
  );
}
