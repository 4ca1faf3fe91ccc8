import { StyleSheet, View } from 'react-native';
import { useSettings, useStore } from '../storage/hooks.js';
import { MAX_FONT_STEP, changeSettings, isLastLine } from '../storage/settings.js';
import IconButton from './IconButton.js';
import SwitchRow from './SwitchRow.js';
import Type from './Type.js';

const SWITCHES = {
  showScript: 'Avestan script',
  showTranslit: 'Transliteration',
  showEnglish: 'English',
  wordByWord: 'Word by word',
  easySpelling: 'Easy spelling (ashem vohu)',
};

const ReadingOptions = () => {
  const store = useStore();
  const settings = useSettings();
  const { fontStep } = settings;
  const stepTo = (step) => () => changeSettings(store, { fontStep: step });
  return (
    <View>
      <View style={styles.stepper}>
        <Type style={styles.title}>Text size</Type>
        <IconButton
          icon="remove"
          label="Smaller text"
          disabled={fontStep === 0}
          onPress={stepTo(fontStep - 1)}
        />
        <Type
          variant="small"
          tone="muted"
          aria-live="polite"
        >{`${fontStep + 1} of ${MAX_FONT_STEP + 1}`}</Type>
        <IconButton
          icon="add"
          label="Larger text"
          disabled={fontStep === MAX_FONT_STEP}
          onPress={stepTo(fontStep + 1)}
        />
      </View>
      {Object.entries(SWITCHES).map(([name, title]) => (
        <SwitchRow
          key={name}
          title={title}
          isOn={settings[name]}
          disabled={isLastLine(settings, name)}
          onChange={(isOn) => changeSettings(store, { [name]: isOn })}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -9 },
  title: { flex: 1 },
});

export default ReadingOptions;
