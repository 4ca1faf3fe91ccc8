import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { createGlossary } from './glossary.js';

export const CorpusContext = createContext(null);

export const useCorpus = () => useContext(CorpusContext);

/**
 * Runs `load`, a memoised async function, whenever it changes. The last value stays until the next one comes,
 * and a slow earlier load never replaces a later one. A failure goes to the error boundary.
 */
export const useLoaded = (load) => {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let isWanted = true;
    load().then(
      (value) => isWanted && setOutcome({ value }),
      (error) => isWanted && setOutcome({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [load]);
  if (outcome.error) throw outcome.error;
  return outcome.value;
};

/** A section's verses, and just after them the glossary that answers taps. The page does not wait for that. */
export const useSection = (sectionId) => {
  const corpus = useCorpus();
  const verses = useLoaded(useCallback(() => corpus.getVerses(sectionId), [corpus, sectionId]));
  const glossary = useLoaded(
    useCallback(
      async () => verses && createGlossary(verses, await corpus.getAnalysis(sectionId)),
      [corpus, sectionId, verses],
    ),
  );
  return { verses, glossary };
};
