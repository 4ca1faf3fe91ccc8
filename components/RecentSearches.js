import { ScrollView, StyleSheet } from 'react-native';
import { SEARCHES_KEY } from '../storage/history.js';
import { useRecord } from '../storage/hooks.js';
import Chip from './Chip.js';
import Type from './Type.js';

const RecentSearches = ({ onPick }) => {
  const searches = useRecord(SEARCHES_KEY) ?? [];
  if (searches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Type variant="label" tone="muted">
        Recent
      </Type>
      {searches.map((query) => (
        <Chip key={query} title={query} label={`Search again for ${query}`} onPress={() => onPick(query)} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: 10 },
});

export default RecentSearches;
