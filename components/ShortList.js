import { useState } from 'react';
import Button from './Button.js';

const SHORT = 8;

/** The first few of `items`, and a button for the rest. */
const ShortList = ({ items, renderItem, noun }) => {
  const [isWhole, setWhole] = useState(items.length <= SHORT + 2);
  return (
    <>
      {(isWhole ? items : items.slice(0, SHORT)).map(renderItem)}
      {!isWhole && (
        <Button isQuiet title={`Show all ${items.length} ${noun}`} onPress={() => setWhole(true)} />
      )}
    </>
  );
};

export default ShortList;
