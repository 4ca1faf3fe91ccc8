import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CorpusContext } from '../../corpus/hooks.js';
import { StoreContext } from '../../storage/hooks.js';
import { createUserStore } from '../../storage/userStore.js';
import { createMapBackend } from '../support/mapBackend.js';
import { createMemoryRepository } from '../support/memoryRepository.js';
import { SAMPLE } from './sample.js';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export const renderPage = async (Page, props = {}) => {
  const store = createUserStore(createMapBackend());
  const navigation = {
    navigate: jest.fn(),
    push: jest.fn(),
    isFocused: () => true,
    addListener: () => () => {},
  };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <StoreContext value={store}>
        <CorpusContext value={createMemoryRepository(SAMPLE)}>
          <NavigationContext value={navigation}>
            <Page navigation={navigation} {...props} />
          </NavigationContext>
        </CorpusContext>
      </StoreContext>
    </SafeAreaProvider>,
  );
  await act(() => store.load());
  return { store, navigation };
};
