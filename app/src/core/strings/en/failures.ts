export const failures = {
  offline: 'No connection. Connect and try again.',
  timeout: 'The server took too long to answer. Try again in a moment.',
  server: 'The server has a problem (error {{status}}). Try again later.',
  unexpectedReply:
    'Something other than the transit server answered. If this Wi-Fi has a login page, sign in and try again.',
  interrupted:
    'The download was interrupted. Try again, and it will go on from where it stopped.',
  damagedDownload: 'The download arrived damaged. Try again.',
  lowStorage: 'Storage is low. Make sure {{size}} is free, and try again.',
  storage:
    'This device could not read or save the data. Free some storage and try again.',
  appTooOld: 'Update the app to get the latest schedule.',
  backendTooOld:
    'The published schedule is in a format that is too old for this app. Try again later.',
  unreadableSchedule:
    'The schedule could not be opened. Restart the app and try again.',
  unreadableMap: 'The saved map can no longer be read. Download it again.',
  unsupportedBrowser:
    'Schedules cannot be stored here. Open the https address in an up-to-date browser.',
  copy: 'Copy details',
  details: 'App {{app}} on {{system}}, schedule {{schedule}}',
  copied: 'Details copied. They do not say where you are.',
  notCopied: 'The details could not be copied.',
} as const;
