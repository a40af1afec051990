export const sites = {
  title: 'Injection site',
  views: { front: 'Front, as in a mirror', back: 'Back' },
  left: 'Left',
  right: 'Right',
  leastRecent: 'Least recently used',
  lastShot: 'Last shot',
  lastUsed: (day: string) => `Last used ${day}`,
  neverUsed: 'Not used before',
  noneChosen: 'Tap the site you used',
  needsPlus: 'Comes with Plus',
  plusHint: 'All eight sites come with Plus.',
};
