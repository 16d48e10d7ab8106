import * as fc from 'fast-check';
import { DAY, HOUR } from '@/lib/time/span';
import { createWorld } from './support/world';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 300);

const device = fc.nat(2);
const meal = fc.constantFrom('breakfast', 'lunch', 'dinner');
const trouble = fc.record({
  /** Which files a listing leaves out, and which do not download. */
  unlisted: fc.oneof(fc.constant(0), fc.nat(7)),
  unread: fc.oneof(fc.constant(0), fc.nat(7)),
  /** The app dies just before or after this cloud or database call. */
  killAt: fc.option(fc.nat(140), { freq: 2 }),
});
const weighted = (weight, fields) => ({ weight, arbitrary: fc.record(fields) });
const step = fc.oneof(
  weighted(6, { act: fc.constant('edit'), device, meal }),
  weighted(3, { act: fc.constant('remove'), device, meal }),
  weighted(1, { act: fc.constant('restore'), device }),
  weighted(6, { act: fc.constant('sync'), device, trouble }),
  weighted(2, { act: fc.constant('syncTogether'), device, trouble }),
  weighted(2, { act: fc.constant('wait'), time: fc.constantFrom(1, HOUR, 45 * DAY) }),
  weighted(1, { act: fc.constant('setClock'), device, skew: fc.constantFrom(0, -HOUR, -60 * DAY, 60 * DAY) }),
  weighted(1, { act: fc.constant('wipeCloud') }),
);
const skews = fc.array(fc.constantFrom(0, 0, HOUR, -HOUR, 40 * DAY, -40 * DAY), { minLength: 3, maxLength: 3 });

const checkHistory = async (clockSkews, steps) => {
  const world = await createWorld(clockSkews);
  for (const { act, ...details } of steps) await world[act](details);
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

  // The newest stamp wins, so a deleted note comes back only through an edit that is not older than the delete.
  for (const id of new Set(world.edits.map((edit) => edit.meal))) {
    const edits = world.edits.filter((edit) => edit.meal === id);
    const newest = Math.max(...edits.map(({ stamp }) => stamp));
    expect(edits.filter(({ stamp }) => stamp === newest).map(({ text }) => text)).toContain(notes[id]);
  }
};

test(
  `three devices converge and lose no text, in ${HISTORIES} histories`,
  () =>
    fc.assert(fc.asyncProperty(skews, fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }), checkHistory), {
      numRuns: HISTORIES,
    }),
  HISTORIES * 2000,
);
