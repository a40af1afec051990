/** The app's mark, a drop inside a countdown ring, in a 100 × 100 box. Every icon is made from it. */
export const MARK_PATHS = [
  { d: 'M50 5 A45 45 0 1 1 49.99 5', strokeWidth: 9, opacity: 0.3 },
  { d: 'M50 5 A45 45 0 1 1 5.7 57.8', strokeWidth: 9, opacity: 1 },
  {
    d: 'M50 28 C52.5 38 66 44 66 55.5 A16 16 0 0 1 34 55.5 C34 44 47.5 38 50 28 Z',
    strokeWidth: 5,
    opacity: 1,
  },
] as const;
