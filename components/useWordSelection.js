import { useMemo, useRef, useState } from 'react';

const EDGE = 10;
// A scroll that brings a word into view must not be taken for the user's own.
const OWN_SCROLL_MS = 300;

/**
 * The marked word of the Reader and the room around it. `frame` is the view that holds the list.
 * A selection with a `line` was tapped there, and has a popover; one without is only highlighted.
 */
export const useWordSelection = ({ frame, list, layoutKey, initial, onOpenActions }) => {
  const [selection, setSelection] = useState(initial);
  const [room, setRoom] = useState(null);
  const wasHeld = useRef(false);
  const ownScrollUntil = useRef(0);

  // A list that is being laid out anew can't say where its words are.
  const [selectedLayout, setSelectedLayout] = useState(layoutKey);
  if (selectedLayout !== layoutKey) {
    setSelectedLayout(layoutKey);
    if (selection?.line) setSelection(null);
  }

  const actions = useMemo(() => {
    const close = () => setSelection((current) => (current?.line ? null : current));
    const openActions = (verseId) => {
      close();
      onOpenActions(verseId);
    };
    return {
      close,
      openActions,
      explain: setSelection,
      // In a browser the release of a long press is also a press on the word under it.
      select: (word) => !wasHeld.current && setSelection(word),
      deselect: () => setSelection(null),
      hold: (verseId) => {
        wasHeld.current = true;
        openActions(verseId);
      },
      pressStarted: () => {
        wasHeld.current = false;
      },
      scrolled: () => Date.now() > ownScrollUntil.current && close(),

      /** The ref of the selected word: brings it into view, and measures the room above and below it. */
      anchor: (node) => {
        if (!node || !frame.current) return;
        const page = frame.current.getBoundingClientRect();
        const word = node.getBoundingClientRect();
        const overhang = Math.min(0, word.top - page.top) || Math.max(0, word.bottom - page.bottom);
        const moved = overhang + Math.sign(overhang) * EDGE;
        ownScrollUntil.current = Date.now() + OWN_SCROLL_MS;
        if (moved !== 0) list.current?.scrollBy(moved);
        setRoom({
          above: word.top - moved - page.top,
          below: page.bottom - word.bottom + moved,
          center: (word.left + word.right) / 2 - page.left,
          width: page.width,
        });
      },
    };
  }, [frame, list, onOpenActions]);

  return { selection, room, actions };
};
