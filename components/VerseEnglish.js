import { memo } from 'react';
import { Text, View } from 'react-native';

const withModelStretches = ({ english, modelRanges }, style) => {
  const cuts = [0, ...modelRanges.flat(), english.length];
  return cuts.slice(1).map((end, at) => {
    const stretch = english.slice(cuts[at], end);
    return at % 2 === 0 ? (
      stretch
    ) : (
      <Text key={at} style={style}>
        {stretch}
      </Text>
    );
  });
};

const modelNote = ({ englishSource }) => {
  if (englishSource === 'model') return 'Model-translated';
  return englishSource.endsWith('+model') ? 'Words in italics are model-translated' : null;
};

const VerseEnglish = ({ verse, look }) => {
  const note = modelNote(verse);
  return (
    <View>
      <Text style={look.english}>{withModelStretches(verse, look.modelEnglish)}</Text>
      {note && <Text style={look.rubric}>{note}</Text>}
    </View>
  );
};

export default memo(VerseEnglish);
