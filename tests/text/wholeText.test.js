import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { isWellFormed } from '../../avestan/letters.js';
import { readText } from '../../builder/text/index.js';
import { readStarter } from '../../builder/text/starter.js';
import { lineText } from '../../builder/text/verses.js';
import { sourcesOnDisk } from '../support/sources.js';

describe('the whole Avestan text', { skip: !sourcesOnDisk && 'the sources are not on disk' }, () => {
  let books, sections, verses;
  before(() => ({ books, sections, verses } = readText(sourcesOnDisk)));

  const verse = (id) => verses.find((candidate) => candidate.id === id);
  const wordsOf = ({ lines }) => lines.flatMap(({ words }) => words);
  const textOf = (id) => verse(id).lines.map(lineText).join(' / ');
  const rubricsOf = (id) => verse(id).lines.flatMap(({ rubric }) => rubric || []);
  const idsWhere = (isFaulty) => verses.filter(isFaulty).map(({ id }) => id);

  test('the seven books have their sections and verses', () => {
    const counts = books.map(({ id }) => {
      const textIds = sections.filter(({ bookId }) => bookId === id).map(({ textId }) => textId);
      return [id, textIds.length, verses.filter(({ sectionId }) => textIds.includes(sectionId)).length];
    });
    assert.deepEqual(counts, [
      ['yasna', 73, 1009],
      ['gathas', 17, 260],
      ['visperad', 24, 121],
      ['vendidad', 22, 917],
      ['yashts', 21, 1021],
      ['khordeh', 20, 264],
      ['fragments', 22, 153],
    ]);
    assert.equal(new Set(verses.map(({ id }) => id)).size, verses.length);
  });

  test('sections carry the names that people know, and the Gathas share the verses of the Yasna', () => {
    const section = (id) => sections.find((candidate) => candidate.id === id);
    assert.equal(section('Yt.10').title, 'Yasht 10 · Mihr Yasht, to Mithra');
    assert.deepEqual(section('Gathas.28'), {
      id: 'Gathas.28',
      bookId: 'gathas',
      number: 28,
      title: 'Yasna 28 · Ahunavaiti Gatha 1',
      textId: 'Y.28',
    });
  });

  test('no verse or line is empty, and every form is clean', () => {
    const isClean = ({ form }) => isWellFormed(form) && form === form.normalize('NFC');
    assert.deepEqual(
      idsWhere(
        ({ lines }) => !lines.length || lines.some(({ words }) => !words.length || !words.every(isClean)),
      ),
      [],
    );
  });

  test('no rubric or Pazand word passes for Avestan', () => {
    const persian = new Set(['zōt̰', 'rāspī', 'bār', 'gāh', 'vāž', 'i', 'u', 'pa', 'hōrməzd', 'hōšbāmī']);
    assert.deepEqual(
      idsWhere((each) =>
        wordsOf(each).some(({ form, language }) => language === 'avestan' && persian.has(form)),
      ),
      [],
    );
  });

  test('no word breaks the spelling rules that the typing slips broke', () => {
    const slip = /anam(ca)?$|[^sš]t$|[^a]o$|aō$|ōī|āī$|^ṇ|xv/u;
    assert.deepEqual(
      idsWhere((each) =>
        wordsOf(each).some(({ form, language }) => language === 'avestan' && slip.test(form)),
      ),
      [],
    );
  });

  test('the stanzas of the Gathas have the lines that their metres ask for', () => {
    const metreOf = (chapter) => (chapter <= 34 || chapter === 51 ? 3 : chapter <= 46 ? 5 : 4);
    const irregular = sections
      .filter(({ bookId }) => bookId === 'gathas')
      .flatMap(({ number, textId }) =>
        verses
          .filter((each) => each.sectionId === textId && each.number > 0)
          .slice(0, -1) // Each chapter ends with prayers.
          .filter(({ lines }) => lines.length !== metreOf(number)),
      );
    assert.deepEqual(
      irregular.map(({ id }) => id),
      ['Y.46.15', 'Y.53.6'],
    );
  });

  test('emended and doubtful words keep their flags', () => {
    assert.equal(wordsOf(verse('Y.35.2')).find(({ form }) => form === 'naēnaēstārō').flag, 'emended');
    assert.equal(wordsOf(verse('Yt.5.129')).find(({ form }) => form === 'upāpō').flag, 'doubtful');
  });

  test('repeats stand once with their note', () => {
    assert.equal(verse('Y.27.13').lines.length, 3);
    assert.deepEqual(rubricsOf('Y.27.13'), ['said four times']);
    assert.ok(rubricsOf('Hb.1').includes('said 21 times'));
    assert.equal(rubricsOf('Vd.9.28').filter((rubric) => rubric === 'the same prayers follow').length, 5);
    assert.equal(verse('Vr.21.0').note, 'The rite here repeats Yasna 35–42');
    const copiesOfOneLine = ({ lines }) =>
      lines.filter((line) => lineText(line).startsWith('vaŋhə̄uš dazdā')).length;
    assert.deepEqual(
      idsWhere((each) => copiesOfOneLine(each) > 3),
      [],
    );
  });

  test('the Avestan of Yasna 9 is whole, without the versions between its lines', () => {
    assert.match(textOf('Y.9.3'), /haomāi \/ kasə ϑβąm/);
    assert.equal(verse('Y.9.1').lines.length, 9);
  });

  test('merged, missing and misnumbered verses are mended', () => {
    assert.match(textOf('Yt.10.58'), /^dazdi ahmākəm/);
    assert.match(textOf('G.2.11'), /^ratūm bərəzaṇtəm/);
    assert.match(textOf('Yt.17.30'), /^uta azəm apa\.barāni/);
    assert.match(textOf('Vd.2.13'), /^āat̰ yimāi paiti\.vaēδaēm/);
    assert.equal(textOf('Vd.22.10'), textOf('Vd.22.3'));
    assert.equal(verse('Vd.22.10').note, 'Restored from Vd 22.3');
    assert.equal(textOf('Vd.22.12'), textOf('Vd.22.5'));
  });

  test('each hymn names its own divinity', () => {
    assert.deepEqual(
      idsWhere(({ id, sectionId }) => sectionId === 'Yt.17' && textOf(id).includes('razištąm cistąm')),
      [],
    );
    assert.match(textOf('Yt.17.31'), /aṣ̌īm vaŋuhīm yazamaide/);
    assert.match(textOf('Yt.4.10'), /hauruuatātəm aməṣ̌əm spəṇtəm yazamaide/);
    assert.doesNotMatch(textOf('Yt.15.0'), /bahirām/);
  });

  test('the starter edition has the same verses as the full one', () => {
    for (const { id, lines } of readStarter().verses) assert.deepEqual(lines, verse(id).lines, id);
  });
});
