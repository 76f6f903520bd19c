const GOLDEN_RATIO = 1.618_033_988_75;

/** Scatters `count` pieces evenly over the unit square, the same way on every render. */
export const createConfettiPieces = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: index,
    x: ((index + 1) * GOLDEN_RATIO) % 1,
    y: ((index + 1) ** 3 * Math.SQRT2) % 1,
    rotationRadians: ((index % 7) - 3.2) * 1.7,
    hue: index % 2 === 0 ? ("first" as const) : ("second" as const),
  }));

export type ConfettiPiece = ReturnType<typeof createConfettiPieces>[number];
