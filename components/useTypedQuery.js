import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_QUERY_LENGTH } from '../corpus/ranking.js';

const DEBOUNCE_MS = 150;

export const TOO_LONG = `That is too long to search for. Use at most ${MAX_QUERY_LENGTH} characters.`;

export const toQuery = (text) => text.replace(/\p{Cf}/gu, '').trim();

export const isTooLong = (query) =>
  query.length > 2 * MAX_QUERY_LENGTH || [...query].length > MAX_QUERY_LENGTH;

/** The text of a search field, and the query that follows it once typing pauses. */
export const useTypedQuery = () => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const settle = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  const type = (typed) => {
    setText(typed);
    settle(toQuery(typed));
    if (typed === '') settle.flush();
  };
  return { text, query, type, flush: settle.flush };
};
