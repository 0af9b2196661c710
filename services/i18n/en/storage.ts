export const storage = {
  writeFailed: 'Could not save. Your changes are kept while the app is open.',
  notSaved: 'Not saved yet. The device’s storage may be full.',
  restored: 'Damaged or missing data was restored from the spare copy: {{names}}.',
  lost: 'Damaged data had no good copy, so it was set aside and starts afresh: {{names}}.',
  collection: {
    settings: 'settings',
    beds: 'beds',
    customPlants: 'your own plants',
    plantings: 'plantings',
    harvests: 'harvests',
    drafts: 'unsaved plans',
  },
  unreadable: { title: 'Your garden could not be read', message: 'Nothing has been changed or deleted.' },
  newerFormat: {
    title: 'Please update Hortelo',
    message: 'This garden was saved by a newer version, and has been left as it is.',
  },
} as const;
