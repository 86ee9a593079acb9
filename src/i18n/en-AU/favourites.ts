export const favourites = {
  empty: 'Star a dock to keep it here',
  browse: 'Browse docks',
  remove: 'Remove',
  removed: 'Removed {{name}}',
  undo: 'Undo',
} as const;
