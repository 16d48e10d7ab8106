import { DOT_SIZE } from '@/ui-kit/chart/curve/curve.types';
import { textsOf } from './charts';
import { piecesOf, strokeEnters } from './paths';

const SLACK = 0.01;

const overlap = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top) > SLACK;

export const isInside = ({ left, top, width, height }, frame) =>
  left > -SLACK && top > -SLACK && left + width < frame.width + SLACK && top + height <= frame.height;

/** In words, each label that leaves the chart, covers another or a mark, or is crossed by a line or the band's edge. */
const faultsOf = (frame, labels, marks, linePath) => {
  const all = [...labels, ...frame.valueLabels];
  const pieces = piecesOf(linePath);
  const isOnEdge = ({ top, height }) => [70, 180].map(frame.y).some((y) => y > top && y < top + height);
  const isOnFarSide = ({ role, top }) =>
    (role === 'below' && top < frame.bandTop) || (role === 'above' && top > frame.bandBottom);
  const named = (fault) => (label) => `${label.text} ${fault}`;
  return [
    ...[70, 180]
      .map(frame.display.figure)
      .filter((edge) => !textsOf(frame.valueLabels).includes(edge))
      .map((edge) => `${edge} is missing`),
    ...all.filter((label) => !isInside(label, frame)).map(named('leaves the chart')),
    ...labels.filter(isOnFarSide).map(named('stands on the far side of the band')),
    ...labels.filter(isOnEdge).map(named("is crossed by the band's edge")),
    ...labels.filter((label) => strokeEnters(pieces, label)).map(named('is crossed by the line')),
    ...all.flatMap((label, index) =>
      [...all.slice(index + 1), ...marks]
        .filter((other) => overlap(label, other))
        .map(({ text = 'a mark' }) => `${label.text} covers ${text}`),
    ),
  ];
};

/** The labels or marks of the span on screen, without those that wait beyond it for a pan. */
export const inView = ({ span }, labels) => labels.filter(({ time }) => time >= span.from && time <= span.to);

export const dayLabelFaults = (chart) => {
  const { frame, labels, timeLabels, dots, markers, runs } = chart;
  const isInSight = ({ left, width }) => left + width > 0 && left < frame.gutter;
  const shown = [...labels, ...timeLabels].filter(isInSight);
  const cut = shown
    .filter(({ left, width }) => left + width > frame.gutter + SLACK)
    .map(({ text }) => `${text} is cut`);
  return faultsOf(
    frame,
    shown,
    [
      ...inView(chart, markers),
      ...inView(chart, dots).map(({ x, y }) => ({
        left: x - DOT_SIZE / 2,
        top: y - DOT_SIZE / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
      })),
    ],
    runs.map(({ path }) => path).join(''),
  ).concat(cut);
};

export const daysLabelFaults = ({ frame, labels, ranges = [], averageLinePath = '' }) =>
  faultsOf(frame, labels, ranges, averageLinePath);

/** In words, a low or high that has no label. */
export const unlabelledExtremes = ({ frame, labels, stats }) => {
  const printed = textsOf(labels.filter(({ top }) => top < frame.bottom));
  return [stats.lowest, stats.highest]
    .map(frame.display.reading)
    .filter((value) => !printed.includes(value))
    .map((value) => `${value} has no label`);
};
