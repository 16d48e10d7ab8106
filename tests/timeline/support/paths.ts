import { pairs, range } from 'd3-array';

export const shapeCount = (path) => path.split('M').length - 1;

const pointsOf = (command) => {
  const numbers = command.slice(1).split(/[ ,]/).map(Number);
  return numbers.flatMap((x, index) => (index % 2 ? [] : [{ x, y: numbers[index + 1] }]));
};

/** Each command of a path as its points. The last is where it ends. */
export const commandsOf = (path) => (path.match(/[MLC][^MLChZ]+/g) ?? []).map(pointsOf);

const bezierAt = (points, share) =>
  points.length === 1
    ? points[0]
    : bezierAt(
        pairs(points, (a, b) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share })),
        share,
      );

/** Each straight or curved piece of a path, as its control points. */
export const piecesOf = (path) =>
  path.split(/(?=M)/).flatMap((part) => pairs(commandsOf(part), (before, points) => [before.at(-1), ...points]));

/** Whether a line 2.5 pt thick, along these pieces, inks any of a box. */
export const strokeEnters = (pieces, { left, top, width, height }) => {
  const across = ({ x }) => Math.sign(Math.trunc((x - left - width / 2) / (width / 2 + 1.25)));
  const isInside = (point) => !across(point) && Math.abs(point.y - top - height / 2) < height / 2 + 1.25;
  return pieces
    .filter((points) => across(points[0]) * across(points.at(-1)) < 1)
    .some((points) => {
      const length = Math.hypot(points.at(-1).x - points[0].x, points.at(-1).y - points[0].y);
      return [...range(0, 1, 2 / (length + 1)), 1].some((share) => isInside(bezierAt(points, share)));
    });
};
