import { pairs } from 'd3-array';
import type { Point } from '@/ui-kit/chart/chart.types';

/** From one point of the curve to the next: its two ends, with two control points between them unless it is straight. */
export type Piece = Point[];

/** Enough to find a crossing to well within a point. */
const HALVINGS = 12;

const tenths = (value: number) => Math.round(value * 10) / 10;

export const pointText = ({ x, y }: Point) => `${tenths(x)} ${tenths(y)}`;

export const pieceText = (piece: Piece) =>
  piece.length > 2
    ? `C${pointText(piece[1])} ${pointText(piece[2])} ${pointText(piece[3])}`
    : `L${pointText(piece[1])}`;

const endOf = (piece: Piece) => piece[piece.length - 1];

/** The first `share` of a piece, by de Casteljau's construction. */
const upTo = (piece: Piece, share: number): Piece => {
  const inner = pairs(piece, (a, b) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share }));
  return inner.length ? [piece[0], ...upTo(inner, share)] : piece;
};

/** A piece that starts beyond an edge, as far as it stays there. A monotone piece crosses only once. */
const untilCrossing = (piece: Piece, isBeyond: (point: Point) => boolean) => {
  let share = 0;
  for (let step = 0.5; step >= 2 ** -HALVINGS; step /= 2) if (isBeyond(endOf(upTo(piece, share + step)))) share += step;
  return upTo(piece, share);
};

/** The curve where it is under an edge (`direction` 1) or over it (-1), and the area between it and that edge. */
export const beyondEdge = (pieces: Piece[], edge: number, direction: number) => {
  const isBeyond = ({ y }: Point) => (y - edge) * direction > 0;
  const excursions: Piece[][] = [];
  for (const piece of pieces) {
    const startsBeyond = isBeyond(piece[0]);
    const endsBeyond = isBeyond(endOf(piece));
    if (!startsBeyond) {
      if (endsBeyond) excursions.push([untilCrossing([...piece].reverse(), isBeyond).reverse()]);
      continue;
    }
    if (!excursions.length) excursions.push([]);
    excursions[excursions.length - 1].push(endsBeyond ? piece : untilCrossing(piece, isBeyond));
  }
  const lines = excursions.map((parts) => `M${pointText(parts[0][0])}${parts.map(pieceText).join('')}`);
  return {
    line: lines.join(''),
    area: lines.map((line, index) => `${line}V${tenths(edge)}H${tenths(excursions[index][0][0].x)}z`).join(''),
  };
};
