import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 120;

/** `typedText` follows each keystroke; `searchText` follows when typing pauses. */
export function useSearchText() {
  const [input, setTypedText] = useState<string | null>(null);
  const typedText = input ?? '';
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS, { leading: true });
  return { typedText, setTypedText, searchText, hasTyped: input !== null };
}
