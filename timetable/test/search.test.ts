import * as fc from 'fast-check';
import { foldWords } from '../src/format/fold';
import { searchTerms } from '../src/format/search-keys';
import { ABBREVIATIONS } from '../src/search/abbreviations';
import { formsOf } from '../src/search/equivalents';
import { firstOf, matchesOf } from '../src/search/matcher';

/** Translations follow a name after ` = `. */
function found(text: string, names: string[]) {
  const items = names.map((name) => ({
    name,
    terms: searchTerms(name.split(' = ')),
  }));
  return firstOf(matchesOf(items, text)).map(({ name }) => name);
}

test.each([
  ['Times Sq-42 St', 'times square', '42nd', 'forty-second street', '42st'],
  ['Times Sq-42 St', 'timessquare', 'times sqaure', 'square times'],
  ['Times Square', 'times sq', 'timessq'],
  ['5 Av', '5th ave', 'fifth avenue', '5thave', 'five av'],
  ['Fifth Avenue', '5 av', '5th ave'],
  ['Twenty-Third Street', '23 st', '23rd'],
  ['42nd Street', '42 st', 'forty second'],
  ['W 4 St-Wash Sq', 'west 4', 'w4', 'west4th', 'washington square'],
  ['Gare Saint-Roch', 'st roch', 'stroch', 'saintroch', 'st-roch'],
  ['St-Éloi', 'saint eloi', 'sainteloi'],
  ['Albert 1er', 'albert premier', 'albert 1'],
  ['Bd du 2ème R.I.', 'boulevard deuxième'],
  ['Notre-Dame de Sablassou', 'nd sablassou'],
  ['Mainz Hbf', 'hauptbahnhof', 'mainz haupt bahnhof'],
  ['Mainz Hauptbahnhof', 'hbf', 'haupt bahnhof'],
  ['Goethestr.', 'goethestraße', 'goethe strasse', 'göthestr'],
  ['Goethe-Straße', 'goethestr', 'goethestrasse'],
  ['Köln Süd', 'koeln sued', 'koln sud'],
  ['Muenchner Freiheit', 'münchner'],
  ['Pza. Sta. María', 'plaza santa maria'],
  ['Avenida 1º de Mayo', 'avda primero de mayo'],
  ['Praça São João', 'pca s joao'],
  ['Main & 1st', 'main and first', '1st at main', 'main&1st'],
  ['Main and First', 'main & 1st'],
  ['Insurgentes / Reforma', 'insurgentes y reforma'],
  ['DeKalb Av', 'de kalb'],
  ['DE KALB AV', 'dekalb'],
  ['LaGuardia', 'la guar dia'],
  ['M15-SBS', 'm15', 'm 15', '15', 'm15sbs'],
  ['岡山駅前 = オカヤマエキマエ = Okayama Ekimae', '駅前', 'えきまえ', 'ｴｷﾏｴ'],
  ['岡山駅前 = おかやまえきまえ = Okayama Ekimae', 'エキマエ', 'eki mae'],
  ['Odysseum', 'odyseum', 'odyssseum', 'odysseom', 'odysesum', 'odsys'],
  ['Corum', 'corm', 'korum'],
])('%s is found by "%s" and its like', (name, ...texts) => {
  expect(texts.filter((text) => found(text, [name]).length === 0)).toEqual([]);
});

test.each([
  ['Times Sq-42 St', 'times square'],
  ['42 St', '42nd street'],
  ['Köln Hbf', 'koeln hauptbahnhof'],
  ['Goethestr.', 'goethestrasse'],
  ['Odysseum', 'odyseum'],
])('%s stays while "%s" is typed', (name, text) => {
  const begun = [...text].map((_, index) => text.slice(0, index + 1));
  expect(begun.filter((each) => found(each, [name]).length === 0)).toEqual([]);
});

test.each([
  ['28 St', '23 st'],
  ['12346 St', '12345'],
  ['421 St', '42nd'],
  ['142 St', '42'],
  ['2 3 St', '23'],
  ['42 St', '4 2'],
  ['Sixty Oaks', 'sixth'],
  ['Mill', 'mall'],
  ['Odysseum', 'odiseum'],
  ['Squid Row', 'square'],
  ['Avenue X', 'avenue y'],
  ['Gare Saint-Roch', 'and'],
])('%s is not found by "%s"', (name, text) => {
  expect(found(text, [name])).toEqual([]);
});

test.each([
  ['park', 'Park', 'Parkside', 'Elm Park', 'Elm Parkway', 'Parik'],
  ['42', '42 St', 'Times Sq-42 St', '421 St'],
  ['23 st', '23 St', '23 St-Baruch', 'Court Sq-23 St', '23 Av/31 St', '231 St'],
  ['saint', 'Saint Johns Pl', 'St George', '23 St'],
  ['av y', 'Avenue Y', 'Ocean Av/Avenue Y', 'Richmond Av/Yukon Av'],
  ['grand', 'Grand Av', 'Rio Grande', 'Grant Av', 'Pont Brand'],
  ['elm', 'Elm St/Oak St', 'Ash St/Elm St = Elm St/Ash St', 'Old Elm'],
  ['2a', '2A', '2'],
  ['station', '駅 = Station', 'Station Road'],
])('"%s" lists the closer match first', (text, ...names) => {
  expect(found(text, [...names].reverse())).toEqual(names);
});

test('every abbreviation is folded, and works either way round', () => {
  for (const entry of Object.values(ABBREVIATIONS).flat()) {
    const [full, ...shorts] = entry.split(', ');
    for (const short of shorts) {
      expect(foldWords(`${full} ${short}`).join(' ')).toBe(`${full} ${short}`);
      expect([entry, found(short, [full]), found(full, [short])]).toEqual([
        entry,
        [full],
        [short],
      ]);
    }
  }
});

test('any one slip in five letters or more is forgiven, in a word begun', () => {
  const letter = fc.constantFrom(...'abenorstuд');
  const word = fc.string({ unit: letter, minLength: 6, maxLength: 12 });
  fc.assert(
    fc.property(word, word, letter, fc.nat(), (begun, rest, other, place) => {
      const at = place % (begun.length - 1);
      const [before, after] = [begun.slice(0, at), begun.slice(at + 2)];
      const [a, b] = begun.slice(at);
      const name = `Elm ${begun}${rest}`;
      for (const slip of [b, other + b, other + a + b, b + a]) {
        const text = before + slip + after;
        fc.pre(formsOf(text).length === 0);
        expect([text, found(text, [name])]).toEqual([text, [name]]);
      }
    }),
    { seed: 12, numRuns: 200 },
  );
});

test('any name is found by its own words, in either order', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom('and', 'e', 'St', '5th', '007', 'forty', 'second', '|'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const name = words.join(' ');
      fc.pre(foldWords(name).length > 0);
      expect(found(name, [name])).toEqual([name]);
      expect(found([...words].reverse().join(' '), [name])).toEqual([name]);
    }),
    { seed: 12, numRuns: 500 },
  );
});
