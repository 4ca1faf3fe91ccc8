import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPage } from './renderPage.js';
import { ContentError } from '../../corpus/errors.js';
import FailurePage from '../../pages/FailurePage.js';
import LibraryPage from '../../pages/LibraryPage.js';
import TodayPage from '../../pages/TodayPage.js';
import WordPage from '../../pages/WordPage.js';
import { savePosition } from '../../storage/history.js';
import { TRUTH } from './sample.js';

const expectTexts = async (...texts) => {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
};

test('the Library lists its books and opens one', async () => {
  const { navigation } = await renderPage(LibraryPage);
  await expectTexts('Yasna', /72 chapters/, 'Vendidad', 'Laws of purity');
  fireEvent.press(screen.getByText('Vendidad'));
  expect(navigation.navigate).toHaveBeenCalledWith('Chapters', { id: 'vendidad' });
});

test('Today shows both cards, and “Continue reading” only after some reading', async () => {
  const { store } = await renderPage(TodayPage);
  await expectTexts('Word of the Day', 'truth; order', 'Verse of the Day', 'Truth is good.');
  expect(screen.queryByText('Continue reading')).toBeNull();
  await act(() => savePosition(store, { sectionId: 'Y.27', verseId: 'Y.27.14' }));
  await expectTexts('Continue reading');
});

test('the Word page shows an entry with its forms and verses', async () => {
  await renderPage(WordPage, { route: { params: { id: TRUTH.id } } });
  await expectTexts(TRUTH.headword, 'truth; order', TRUTH.definition, 'Attested forms', '1 verse');
});

test('the Word page says when there is no such entry', async () => {
  await renderPage(WordPage, { route: { params: { id: 'absent' } } });
  await expectTexts('No such entry');
});

test('damaged content blocks the app, with no retry', async () => {
  await renderPage(FailurePage, { error: new ContentError('The database has the wrong schema') });
  await expectTexts('Content could not be loaded — reinstall the app');
  expect(screen.queryByText('Try again')).toBeNull();
});

test('any other failure can be retried', async () => {
  const onRetry = jest.fn();
  await renderPage(FailurePage, { error: new Error('disk busy'), onRetry });
  fireEvent.press(screen.getByText('Try again'));
  expect(onRetry).toHaveBeenCalledTimes(1);
});
