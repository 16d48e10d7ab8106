import { at, repeated, sample, series, traceOf } from '../../glucose/support';

/** 100 all day, but for nothing from 12:00 to 15:00 and one finger-prick. */
export const LEVEL_DAY = traceOf(
  series(at('00:00'), [...repeated(145, 100), ...repeated(35, null), ...repeated(108, 100)]),
  sample(at('18:02'), 112, 'Meter'),
);

export const PRICKS = { '07:30': 104, '11:00': 180, '14:10': 62, '14:25': 70, '21:45': 133 };

export const METER_DAY = traceOf(
  Object.entries(PRICKS).map(([clock, mgdl]) => sample(at(clock), mgdl, 'Meter', 'meter')),
);
