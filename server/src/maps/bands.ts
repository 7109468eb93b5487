/** The rows of a picture from `top` up to `bottom`. */
export interface Band {
  top: number;
  bottom: number;
}

/** Markup, with the rows that it may touch. */
export interface Piece extends Band {
  markup: string;
}

export function bandsOf(height: number, count: number): Band[] {
  const edge = (index: number): number => Math.round((height * index) / count);
  return Array.from({ length: count }, (_, index) => ({
    top: edge(index),
    bottom: edge(index + 1),
  }));
}

/** @param reach How far the markup may spread from those heights. */
export function pieceAt(ys: number[], reach: number, markup: string): Piece {
  return {
    top: ys.reduce((a, b) => Math.min(a, b)) - reach,
    bottom: ys.reduce((a, b) => Math.max(a, b)) + reach,
    markup,
  };
}

export function markupIn(band: Band, pieces: readonly Piece[]): string[] {
  return pieces
    .filter(({ top, bottom }) => top < band.bottom && bottom > band.top)
    .map(({ markup }) => markup);
}
