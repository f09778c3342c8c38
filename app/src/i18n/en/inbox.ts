export const inbox = {
  time: {
    soon: 'In 20 minutes',
    hour: 'In an hour',
    tomorrow: 'Tomorrow',
    monday: 'Monday',
    custom: 'Pick a date and time',
    field: 'Date and time',
    set: 'Set time',
    past: 'Choose a date and time in the future.',
    todayAt: 'today at {{time}}',
    tomorrowAt: 'tomorrow at {{time}}',
    dayAt: '{{day}} at {{time}}',
  },
  summary: {
    direct: 'a direct chat',
    in: 'In {{place}}',
    inThread: 'Thread in {{place}}',
    unread: 'new',
  },
  saved: {
    added: 'Added to Saved',
    removed: 'Removed from Saved',
    reminderSet: 'Reminder set for {{when}}',
    reminderCleared: 'Reminder cleared',
  },
} as const;
