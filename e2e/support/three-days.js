const { at, glucoseRow, measurePlot, openWith, sensorRows, stepsRow, workoutRow } = require('./timeline');
const { fingersOn } = require('./touch');

// On the 22nd, 100 all day, but 60 at 03:00, 200 at 13:00, and nothing between 08:00 and 08:45.
const valueAt = (minute) => (minute > 480 && minute < 525 ? null : ({ 180: 60, 780: 200 }[minute] ?? 100));
const ROWS = [
  ...sensorRows(at('00:00', '2024-01-21'), 24, () => 150),
  ...sensorRows(at('00:00'), 24, valueAt),
  ...sensorRows(at('00:00', '2024-01-23'), 24, (minute) => (minute === 30 ? 450 : 90)),
  glucoseRow(at('06:02', '2024-01-21'), 240, 'Meter'),
  stepsRow(at('09:50'), at('10:10'), 400),
  stepsRow(at('10:20'), at('10:30'), 1000),
  stepsRow(at('10:20'), at('10:30'), 950, 'Watch'),
  stepsRow(at('10:45'), at('11:15'), 900),
  workoutRow(at('17:00'), at('17:30'), 150),
  workoutRow(at('21:00'), at('21:02'), ''),
];

/** Stores 21–23 January 2024, and opens the 22nd. */
exports.openThreeDays = async (page, meals) => {
  await openWith(page, ROWS, 'day', '2024-01-22', { meals });
  await page.getByTestId('steps-total').waitFor();
  await page.getByTestId('workout-marker').first().waitFor();
  return { fingers: await fingersOn(page), plot: await measurePlot(page), readout: page.getByTestId('chart-readout') };
};
