import * as fc from 'fast-check';
import { DAY, HOUR } from '@/lib/time/span';
import { BAD_CARBS, createWorld } from './support/world';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const hang = fc.record({ at: fc.nat(6), lands: fc.boolean() });
const device = fc.nat(2);
const meal = fc.constantFrom('breakfast', 'lunch', 'dinner');
const trouble = fc.record({
  /** Which files a listing leaves out, and which do not download. */
  unlisted: fc.oneof(fc.constant(0), fc.nat(7)),
  unread: fc.oneof(fc.constant(0), fc.nat(7)),
  /** The app dies just before or after this cloud or database call. */
  killAt: fc.option(fc.nat(140), { freq: 2 }),
  cloudHang: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, hang),
});
const weighted = (weight, fields) => ({ weight, arbitrary: fc.record(fields) });
const step = fc.oneof(
  weighted(6, { act: fc.constant('edit'), device, meal, carbsG: fc.constantFrom(null, 10, 10, 20, 30, BAD_CARBS) }),
  weighted(3, { act: fc.constant('remove'), device, meal }),
  weighted(1, { act: fc.constant('restore'), device }),
  weighted(6, { act: fc.constant('sync'), device, trouble }),
  weighted(2, { act: fc.constant('syncTogether'), device, trouble }),
  weighted(2, { act: fc.constant('wait'), time: fc.constantFrom(1, HOUR, 45 * DAY) }),
  weighted(1, { act: fc.constant('setClock'), device, skew: fc.constantFrom(0, -HOUR, -60 * DAY, 60 * DAY) }),
  weighted(1, { act: fc.constant('wipeCloud') }),
  weighted(1, { act: fc.constant('spoilCloud') }),
  weighted(2, { act: fc.constant('hangHealth'), device, hang }),
  weighted(2, {
    act: fc.constant('setStorage'),
    device,
    isFull: fc.constantFrom(true, false, false),
    writesLeft: fc.nat(15),
  }),
);
const skews = fc.array(fc.constantFrom(0, 0, HOUR, -HOUR, 40 * DAY, -40 * DAY), { minLength: 3, maxLength: 3 });

const checkHistory = async (clockSkews, steps) => {
  const world = await createWorld(clockSkews);
  for (const { act, ...details } of steps) {
    await world[act](details);
    expect(world.hasDoubledSample()).toBe(false);
  }
  const devices = await world.settle();
  const [{ notes }] = devices;
  const kept = devices.flatMap((each) => each.kept);

  // All converge, on one cloud file.
  for (const each of devices) expect([each.notes, each.pending]).toEqual([notes, 0]);
  expect(world.cloudFiles()).toBeLessThanOrEqual(1);

  // A text is gone only if someone changed or deleted it with it on their screen.
  for (const { meal: id, text } of world.edits) {
    if (text && !world.replacedInSight.has(text)) expect([notes[id], ...kept]).toContain(text);
  }

  // A meal has at most one sample, which is right, and has one wherever carbs were entered for it.
  expect(world.hasDoubledSample()).toBe(false);
  devices.forEach(({ samples, carbs, carbFailures }, index) => {
    const grams = Object.fromEntries(samples.map((sample) => [sample.mealId, sample.grams]));
    expect([carbs, carbFailures]).toMatchObject([grams, []]);
    for (const { meal: id } of world.edits.filter((edit) => edit.device === index && edit.enteredCarbs)) {
      expect(grams[id] ?? null).toBe(carbs[id] ?? null);
    }
  });

  // The newest stamp wins, so a deleted note comes back only through an edit that is not older than the delete.
  for (const id of new Set(world.edits.map((edit) => edit.meal))) {
    const edits = world.edits.filter((edit) => edit.meal === id);
    const newest = Math.max(...edits.map(({ stamp }) => stamp));
    expect(edits.filter(({ stamp }) => stamp === newest).map(({ text }) => text)).toContain(notes[id]);
  }
};

test(
  `three devices converge, lose no text and double no carbs, in ${HISTORIES} histories`,
  () =>
    fc.assert(fc.asyncProperty(skews, fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }), checkHistory), {
      numRuns: HISTORIES,
    }),
  HISTORIES * 2000,
);
