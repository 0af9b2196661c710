export const beds = {
  title: 'Your beds',
  create: 'Create bed',
  empty: { title: 'No beds yet', message: 'Draw your raised bed to scale and see what really fits.' },
  defaultName: 'Bed {{number}}',
  name: 'Bed name',
  menu: 'Options for {{name}}',
  rename: 'Rename',
  unsaved: 'Unsaved changes',
  deleteEmpty: 'Nothing is planted in this bed. Deleting it cannot be undone.',
  deletePlanted: '{{plantings}}, {{harvests}} and the bed’s history go with it. This cannot be undone.',
  toSow: '{{number}} to sow',
} as const;
