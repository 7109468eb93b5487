import * as fc from 'fast-check';
import { foldWords } from '../src/format/fold';
import { foldCode } from '../src/format/search-keys';

test.each([
  ['Comédie', ['comedie']],
  ['Gare Saint-Roch - République', ['gare', 'saint', 'roch', 'republique']],
  ['Große Straße', ['grosse', 'strasse']],
  ['Łódź Żabieniec', ['lodz', 'zabieniec']],
  ['Œuvre, Nørreport', ['oeuvre', 'norreport']],
  ['İSTANBUL Kadıköy', ['istanbul', 'kadikoy']],
  ['ΟΔΟΣ οδός', ['οδοσ', 'οδοσ']],
  ['１８０号線', ['180号線']],
  ['ｶﾞｰﾃﾞﾝ', ['ガーデン']],
  ['서울역', ['서울역']],
  ['दिल्ली', ['दिल्ली']],
  ["100% _'", ['100']],
  [' - ', []],
])('"%s" folds to %j', (text, words) => {
  expect(foldWords(text)).toEqual(words);
});

test('folding is the same however Unicode spells a text, and settles at once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const words = foldWords(text);
      expect(foldWords(text.normalize('NFD'))).toEqual(words);
      expect(foldWords(words.join(' '))).toEqual(words);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test.each([
  ['0067', '67'],
  ['000', '0'],
  ['A-01', 'a01'],
])('the code "%s" folds to "%s"', (code, folded) => {
  expect(foldCode(code)).toBe(folded);
});
