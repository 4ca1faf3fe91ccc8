import { StyleSheet } from 'react-native';
import { citation } from '../avestan/references.js';
import { shortCredit } from '../corpus/credits.js';
import { readingType } from '../theme/typography.js';
import Card from './Card.js';
import Type from './Type.js';

const TYPE = readingType(1);

const DayVerseCard = ({ verse, onPress }) => (
  <Card heading="Verse of the Day" onPress={onPress}>
    <Type variant="title" tone="heading">
      {citation(verse.id)}
    </Type>
    <Type style={styles.script} aria-hidden>
      {verse.script}
    </Type>
    <Type tone="translit" style={styles.translit}>
      {verse.translit}
    </Type>
    <Type>{verse.english}</Type>
    <Type variant="note" tone="muted">
      {shortCredit([verse])}
    </Type>
  </Card>
);

const styles = StyleSheet.create({
  script: { ...TYPE.script, textAlign: 'right' },
  translit: TYPE.translit,
});

export default DayVerseCard;
