import { useCallback, useRef, useState } from 'react';

/**
 * The state of a sheet, for its parent. `subject` outlives the closing animation, and `closeThen` waits for it:
 * iOS can't share or navigate while a modal is still leaving.
 */
export const useSheet = () => {
  const [{ visible, subject }, setState] = useState({ visible: false });
  const afterClosing = useRef(null);

  const open = useCallback((opened) => setState({ visible: true, subject: opened }), []);
  const onClose = () => setState((state) => ({ ...state, visible: false }));
  const closeThen = (action) => {
    afterClosing.current = action;
    onClose();
  };
  const onClosed = () => {
    const action = afterClosing.current;
    afterClosing.current = null;
    action?.();
  };
  return { subject, open, closeThen, modal: { visible, onClose, onClosed } };
};
