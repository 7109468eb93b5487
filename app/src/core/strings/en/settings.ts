export const settings = {
  information: 'Service information',
  website: 'Official website',
  websiteFailed: 'The website could not be opened.',
  about: 'About the data',
  fictional:
    'This metro is fictional. Its lines, times, advisories and places are invented.',
  credit: 'Schedule data: {{names}}',
} as const;
