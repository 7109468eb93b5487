export const trip = {
  notFound: 'This trip is not in the schedule',
  notFoundHelp: 'It may have changed with the last sync.',
  moved: 'A sync changed this trip: {{was}} is now {{is}}.',
  gap: '+ {{duration}}',
  yourStop: 'Your stop',
  arrives: 'arrives {{time}}',
  dropOffOnly: 'Drop-off only',
  pickupOnly: 'Pick-up only',
  noStop: 'Does not stop',
  atEveryStop: '{{access}} at every stop',
  atStops: '{{access}} at {{count}} of {{all}} stops',
} as const;
