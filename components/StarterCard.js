import { useCorpus } from '../corpus/hooks.js';
import Card from './Card.js';
import Type from './Type.js';

/** Says so when the app was built without the source editions. */
const StarterCard = () => {
  const { edition, verseCount } = useCorpus().catalog.meta;
  if (edition !== 'starter') return null;
  return (
    <Card>
      <Type variant="title" tone="translit">
        Starter edition
      </Type>
      <Type variant="small">
        This build has the whole dictionary but only {verseCount} verses, in model-translated English. To get
        all seven books, run “npm run corpus” where the sources can be reached, then start the app again.
      </Type>
    </Card>
  );
};

export default StarterCard;
