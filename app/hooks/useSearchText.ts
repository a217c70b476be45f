import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

/** The API's limit for a `search` parameter. */
const MAX_SEARCH_LENGTH = 80;

/** Returns a search field's `text`, and the debounced `search` to send to the API. */
export function useSearchText() {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim().slice(0, MAX_SEARCH_LENGTH));
  return { text, setText, search };
}
