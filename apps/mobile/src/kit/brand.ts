/** The app's mark, a suitcase on the move, as SVG paths in a 64 × 64 box. The icons are drawn from it too. */
export const MARK = {
  outline: 'M31 21v-5a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v5M30 47v3M44 47v3M11 28h7M8 34h10M13 40h5',
  solid:
    'M28 20h18a5 5 0 0 1 5 5v18a5 5 0 0 1-5 5H28a5 5 0 0 1-5-5V25a5 5 0 0 1 5-5zM31 27v14a1.3 1.3 0 0 0 2.6 0V27a1.3 1.3 0 0 0-2.6 0zM40.4 27v14a1.3 1.3 0 0 0 2.6 0V27a1.3 1.3 0 0 0-2.6 0z',
} as const;
