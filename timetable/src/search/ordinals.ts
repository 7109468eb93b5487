/** What may follow an ordinal's figures: `42nd`, `1er`, `2ème`, `5º`, `3ra`. */
export const ORDINAL_ENDINGS = [
  ...['st', 'nd', 'rd', 'th', 'er', 'ere', 're', 'e', 'eme', 'ieme', 'te'],
  ...['o', 'a', 'ro', 'ra', 'do', 'da', 'to', 'ta', 'mo', 'ma', 'vo', 'va'],
];

const ENGLISH_UNITS =
  'first second third fourth fifth sixth seventh eighth ninth'.split(' ');

const ENGLISH = [
  ...ENGLISH_UNITS,
  ...'tenth eleventh twelfth thirteenth fourteenth fifteenth'.split(' '),
  ...'sixteenth seventeenth eighteenth nineteenth'.split(' '),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .flatMap((tens) => [
      tens.replace(/y$/, 'ieth'),
      ...ENGLISH_UNITS.map((unit) => `${tens} ${unit}`),
    ]),
];

/** Numbers in words, as `foldWords` spells them. Each series counts from 1. */
export const NUMBER_WORDS: readonly string[][] = [
  ENGLISH,
  ...[
    'one two three four five six seven eight nine ten eleven twelve',
    'premier deuxieme troisieme quatrieme cinquieme sixieme septieme huitieme neuvieme dixieme',
    'premiere seconde',
    'erste zweite dritte vierte funfte sechste siebte achte neunte zehnte',
    'erster zweiter dritter vierter funfter sechster siebter achter neunter zehnter',
    'primero segundo tercero cuarto quinto sexto septimo octavo noveno decimo',
    'primera segunda tercera cuarta quinta sexta septima octava novena decima',
    'primeiro segundo terceiro quarto quinto sexto setimo oitavo nono decimo',
    'primeira segunda terceira quarta quinta sexta setima oitava nona decima',
  ].map((series) => series.split(' ')),
];
