import { titleParts } from '../avestan/references.js';
import Button from './Button.js';
import Notice from './Notice.js';
import StarterCard from './StarterCard.js';

const SectionEnding = ({ section, credit, next, onNext }) => (
  <Notice text={`End of ${titleParts(section.title).label}.\n${credit}.`}>
    {next && <Button title={`Next: ${next.title}`} onPress={onNext} />}
    <StarterCard />
  </Notice>
);

export default SectionEnding;
