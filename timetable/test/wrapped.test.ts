import { placeLabels, wrapped } from '../src/drawing';

test.each([
  ['Comédie', 'Comédie'],
  ['Notre-Dame de Sablassou', 'Notre-Dame\nde Sablassou'],
  ['FLATBUSH AV/NOSTRAND AV', 'FLATBUSH AV/\nNOSTRAND AV'],
  [
    '岡山大学病院前東山おかでんミュージアム',
    '岡山大学病院前東山お\nかでんミュージアム',
  ],
  ['Donaudampfschifffahrtsgesellschaft', 'Donaudampfschifffahrtsgesellschaft'],
])('%s breaks into even lines, between words', (name, lines) => {
  expect(wrapped(name, 12, 130)).toBe(lines);
});

test('a broken name takes a box as wide as its longest line', () => {
  const frame = { x: -500, y: -500, width: 1000, height: 1000 };
  const [one, two] = ['Harbor', 'Harbor\nSq'].map(
    (text) =>
      placeLabels(
        [{ item: 0, text, at: { x: 0, y: 0 }, gap: 4 }],
        12,
        frame,
      )[0]!,
  );
  expect(two!.width).toBe(one!.width);
  expect(two!.height).toBe(2 * one!.height);
});
