export const alarms = {
  title: 'Arrival alarm',
  arrives: 'Arrives at {{station}} at {{time}}',
  lead: '{{duration}} before arrival',
  shorter: 'One minute less',
  longer: 'One minute more',
  ringsAt: 'Rings at {{time}}',
  bySchedule:
    'The alarm is based on the schedule. It does not know if the vehicle is early or late.',
  keepOpen: 'Keep this page open, or the alarm cannot ring.',
  confirm: 'Confirm alarm',
  noTrip: 'This trip is not in the schedule',
  noTripHelp: 'Go back and choose the trip again.',
  notSet: 'The alarm is not set',
  refusal: {
    lead: 'Choose from {{least}} to {{most}} minutes.',
    past: 'That time has already passed. Choose fewer minutes or a later trip.',
    tooMany: 'You have {{limit}} active alarms. Cancel one first.',
    notificationsOff:
      'Notifications are turned off for this app. Allow them in settings.',
    exactAlarmsOff:
      'This app needs “Alarms & reminders” to ring on time. Allow it in settings.',
    siteBlocked:
      'Notifications are not allowed for this site. Allow them in the browser’s site settings.',
    unsupported: 'This browser cannot show notifications.',
    failed: 'The device could not save it. Try again.',
  },
  channel: 'Arrival alarms',
  notification: {
    title: '{{station}} in {{duration}}',
    body: '{{line}} is scheduled to arrive at {{time}}.',
  },
  countdown: 'Alarm {{wait}}',
  fired: 'Alarm fired',
  silenced: 'This alarm cannot ring',
  wasDue: 'It was due at {{station}} at {{time}}.',
  moved: 'This trip has changed',
  movedHelp:
    'It now arrives at {{time}}. The alarm keeps the old time, so cancel it and set a new one.',
  gone: 'This trip has moved or no longer runs',
  goneHelp: 'Check the route again, and set a new alarm.',
  cancel: 'Cancel alarm',
  cancelled: 'Alarm cancelled',
  cancelFailed: 'The alarm could not be cancelled. Try again.',
  all: 'Show all {{count}} alarms',
  list: 'Alarms',
} as const;
