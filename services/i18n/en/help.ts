export const help = {
  title: 'Gestures and keys',
  gesture: {
    tap: { how: 'Tap', what: 'Selects a planting. On soil, clears the selection.' },
    drag: { how: 'Drag', what: 'Moves a planting. On soil, moves the view.' },
    pinch: { how: 'Two fingers', what: 'Zoom and pan. A second finger also cancels a drag.' },
    handles: { how: 'Handles', what: 'The blue one turns in 15° steps. The white ones resize an area.' },
    several: {
      how: 'Select several',
      what: 'Add plantings by tap or by box, then move or turn them as one.',
    },
    duplicate: {
      how: 'Duplicate again',
      what: 'Lays a row. Move a copy, and the next one repeats that step.',
    },
  },
  key: {
    arrows: { how: 'Arrows, Shift + arrows', what: 'Move by a small or a large step' },
    rotate: { how: 'R, Shift + R', what: 'Rotate right or left' },
    remove: { how: 'Delete', what: 'Delete the selection' },
    escape: { how: 'Escape', what: 'Cancel, or clear the selection' },
    duplicate: { how: 'Ctrl/⌘ + D', what: 'Duplicate' },
    clipboard: { how: 'Ctrl/⌘ + C, V', what: 'Copy and paste' },
    all: { how: 'Ctrl/⌘ + A', what: 'Select all' },
    undo: { how: 'Ctrl/⌘ + Z, with Shift', what: 'Undo and redo' },
    zoom: { how: 'Wheel, + and −', what: 'Zoom' },
    shift: { how: 'Shift + click or drag', what: 'Add to the selection' },
    alt: { how: 'Alt + drag', what: 'Drag a copy' },
  },
} as const;
