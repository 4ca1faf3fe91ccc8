import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { citation } from '../avestan/references.js';
import { useTheme } from '../theme/ThemeProvider.js';
import Row from './Row.js';
import Type from './Type.js';

/** A word or phrase in its verse. A tap opens the Reader there. */
const MatchRow = ({ match: { verseId, position, excerpt }, style }) => {
  const colors = useTheme();
  const navigation = useNavigation();
  return (
    <Row style={style} onPress={() => navigation.push('Reader', { verse: verseId, word: position })}>
      <Type variant="label" tone="heading">
        {citation(verseId)}
      </Type>
      <Type>
        {excerpt.before}
        <Type variant="strong" style={{ backgroundColor: colors.highlight }}>
          {excerpt.match}
        </Type>
        {excerpt.after}
      </Type>
    </Row>
  );
};

export default memo(MatchRow);
