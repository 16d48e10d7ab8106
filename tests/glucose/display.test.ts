import { range } from 'd3-array';
import { glucoseDisplay } from '@/features/glucose/display';
import { zoneOf } from '@/features/glucose/rules/band';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { BRITISH } from './support';

const inMgdl = glucoseDisplay('mg/dL', BRITISH);
const inMmol = glucoseDisplay('mmol/L', BRITISH);

test("the band reads 3.9–10.0 in mmol/L, with the phone's decimal mark", () => {
  expect([70, 180].map(inMmol.figure)).toEqual(['3.9', '10.0']);
  expect(glucoseDisplay('mmol/L', { ...BRITISH, decimalMark: ',' }).withUnit(70)).toBe('3,9 mmol/L');
});

test('a value recorded in mmol/L is shown as recorded', () => {
  const recorded = range(6, 389).map((tenths) => (tenths / 10).toFixed(1));
  for (const factor of [18, 18.0156, MGDL_PER_MMOL]) {
    expect(recorded.map((mmol) => inMmol.figure(mmol * factor))).toEqual(recorded);
  }
});

test("rounding never carries a value over a zone's edge", () => {
  expect([181, 69.4, 53.4, 251, 54, 250].map(inMmol.figure)).toEqual(['10.1', '3.8', '2.9', '14.0', '3.0', '13.9']);
  const misprinted = range(10, 700, 0.1).filter(
    (mgdl) =>
      zoneOf(inMmol.figure(mgdl) * MGDL_PER_MMOL) !== zoneOf(mgdl) || zoneOf(+inMgdl.figure(mgdl)) !== zoneOf(mgdl),
  );
  expect(misprinted).toEqual([]);
});

test.each([
  ['Dexcom G7', 'cgm', ['<40', '40', '400', '>400']],
  ['com.dexcom.g6', 'cgm', ['<40', '40', '400', '>400']],
  ['Dexcom G7', 'meter', ['39', '40', '400', '401']],
  ['FreeStyle Libre', 'cgm', ['39', '40', '400', '401']],
])('39, 40, 400 and 401 from %s, flagged %s, print as %j', (source, kind, printed) => {
  expect([39, 40, 400, 401].map((mgdl) => inMgdl.reading({ mgdl, source, kind, flagged: true }))).toEqual(printed);
});

test("Dexcom's limits also print in mmol/L", () => {
  const sensor = { source: 'Dexcom G7', kind: 'cgm', flagged: false };
  expect([39, 401].map((mgdl) => inMmol.reading({ ...sensor, mgdl }))).toEqual(['<2.2', '>22.2']);
});
