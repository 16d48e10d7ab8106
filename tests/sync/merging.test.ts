import { decodeCloudFile, encodeCloudFile } from '@/features/sync/cloud-file';
import { DAY } from '@/lib/time/span';
import { content, NOON } from '../meals/support';
import { openSyncedDevice } from './support/device';
import { createMemoryCloud } from './support/memory-cloud';

let cloud, clock, a, b;
const now = () => clock;
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};
const cloudText = () => [...cloud.files.values()].join();

beforeEach(async () => {
  cloud = createMemoryCloud();
  clock = NOON;
  a = await openSyncedDevice(cloud.folder, { now });
  b = await openSyncedDevice(cloud.folder, { now });
  await a.write('lunch', 'Soup');
  await syncAll(a, b);
});

describe('edits', () => {
  test('one made after seeing another replaces it, with no conflict', async () => {
    await b.write('lunch', 'Soup and bread');
    await b.sync();
    await b.write('lunch', 'Soup, bread and tea');
    await syncAll(b, a);
    expect(await a.notes()).toEqual({ lunch: 'Soup, bread and tea' });
    expect([await a.kept(), await b.kept(), cloud.files.size]).toEqual([[], [], 1]);
  });

  test('one made on a slow clock still replaces the version that it edits', async () => {
    clock -= 400 * DAY;
    await b.write('lunch', 'Stew');
    await syncAll(b, a);
    expect(await a.notes()).toEqual({ lunch: 'Stew' });
  });

  test.each([
    ['was uploaded', () => [a, b, a]],
    ['was still pending', () => [b, a, b]],
  ])('the newer wins, and a loser that %s is kept on its device', async (_, order) => {
    await a.write('lunch', 'Earlier');
    clock += 1000;
    await b.write('lunch', 'Later');
    await syncAll(...order());
    expect([await a.notes(), await b.notes()]).toEqual([{ lunch: 'Later' }, { lunch: 'Later' }]);
    expect(await a.service.conflicts.list()).toMatchObject([
      { entry: { note: 'Earlier', syncState: 'conflict' }, current: { note: 'Later' } },
    ]);
    expect(await b.kept()).toEqual([]);
  });

  test('a tie has one winner everywhere, and the loser is kept', async () => {
    await a.write('lunch', 'From A');
    await b.write('lunch', 'From B');
    await syncAll(a, b, a);
    expect(await a.notes()).toEqual(await b.notes());
    expect([(await a.notes()).lunch, ...(await a.kept()), ...(await b.kept())].sort()).toEqual(['From A', 'From B']);
  });

  test('the same edit on two devices is no conflict', async () => {
    await a.write('lunch', 'Stew');
    await b.write('lunch', 'Stew');
    await syncAll(a, b, a);
    expect([await a.kept(), await b.kept()]).toEqual([[], []]);
  });

  test('a kept edit that is restored reaches every device, even after a delete', async () => {
    await a.write('lunch', 'Keep me');
    clock += 1000;
    await b.meals.remove('lunch');
    await syncAll(b, a);
    const [conflict] = await a.service.conflicts.list();
    expect(conflict.current).toBeNull();
    await a.service.conflicts.restore(conflict);
    await syncAll(a, b);
    expect([await b.notes(), await a.kept()]).toEqual([{ lunch: 'Keep me' }, []]);
  });

  test('one that arrives while the editor is open is kept when the editor saves', async () => {
    await b.write('lunch', 'Arrived meanwhile');
    await syncAll(b, a);
    await a.meals.save('lunch', content({ note: 'Typed here' }), { opened: content({ note: 'Soup' }) });
    await a.sync();
    expect([await a.notes(), await a.kept()]).toEqual([{ lunch: 'Typed here' }, ['Arrived meanwhile']]);
  });

  test('one that arrives while the editor is open is kept when the editor deletes', async () => {
    await b.write('lunch', 'Arrived meanwhile');
    await syncAll(b, a);
    await a.meals.remove('lunch', content({ note: 'Soup' }));
    expect([await a.notes(), await a.kept()]).toEqual([{}, ['Arrived meanwhile']]);
  });

  test('restoring swaps the two, once however often it is asked', async () => {
    await a.write('lunch', 'Soup', { carbsG: 80 });
    clock += 1000;
    await b.write('lunch', 'Soup and bread');
    await syncAll(b, a);
    const [conflict] = await a.service.conflicts.list();
    await Promise.all([a.service.conflicts.restore(conflict), a.service.conflicts.restore(conflict)]);
    await syncAll(a, b);
    expect(await b.entries()).toMatchObject([{ note: 'Soup', carbsG: 80 }]);
    expect(await a.service.conflicts.list()).toMatchObject([{ entry: { note: 'Soup and bread', carbsG: 45 } }]);
    expect(a.health.carbs).toMatchObject([{ grams: 80 }]);
  });

  test('a row edited during its upload stays pending', async () => {
    await a.write('lunch', 'Uploading');
    const { create } = cloud.folder;
    jest.spyOn(cloud.folder, 'create').mockImplementationOnce(async (...file) => {
      await a.write('lunch', 'Edited meanwhile');
      return create(...file);
    });
    await a.sync();
    expect(await a.entries()).toMatchObject([{ syncState: 'pending' }]);
    await syncAll(a, b);
    expect(await a.entries()).toMatchObject([{ syncState: 'synced' }]);
    expect(await b.notes()).toEqual({ lunch: 'Edited meanwhile' });
  });
});

describe('deletes', () => {
  test('take the text out of the cloud at once', async () => {
    await b.meals.remove('lunch');
    await syncAll(b, a);
    expect([await a.notes(), await a.kept()]).toEqual([{}, []]);
    expect(cloudText()).not.toContain('Soup');
  });

  test('keep a tombstone for 30 days, and still hold against a device that was away longer', async () => {
    await b.meals.remove('lunch');
    clock += 29 * DAY;
    await b.sync();
    expect(await b.entries()).toMatchObject([{ deleted: true }]);
    clock += 2 * DAY;
    await b.sync();
    expect(await b.entries()).toEqual([]);
    cloud.files.clear();
    await syncAll(a, b, a);
    expect([await a.notes(), await a.kept(), await b.notes()]).toEqual([{}, [], {}]);
  });

  test('are uploaded though the tombstone expired first', async () => {
    await b.meals.remove('lunch');
    clock += 31 * DAY;
    await syncAll(b, a);
    expect(await a.notes()).toEqual({});
  });

  test('expire where there is no cloud', async () => {
    const alone = await openSyncedDevice(null, { now });
    await alone.write('lunch', 'Soup');
    await alone.meals.remove('lunch');
    clock += 31 * DAY;
    expect(await alone.sync()).toEqual({ result: 'off' });
    expect(await alone.entries()).toEqual([]);
  });

  test('give way to a later save after expiry, though the clock went back', async () => {
    await b.meals.remove('lunch');
    clock += 31 * DAY;
    await syncAll(b, a);
    clock -= 60 * DAY;
    await b.write('lunch', 'Again');
    await syncAll(b, a);
    expect([await a.notes(), await b.notes()]).toEqual([{ lunch: 'Again' }, { lunch: 'Again' }]);
  });
});

describe('carb samples', () => {
  test('a pulled meal writes none, and no sample id is uploaded', async () => {
    expect(a.health.carbs).toHaveLength(1);
    expect(b.health.carbs).toEqual([]);
    expect(cloudText()).not.toContain(a.health.carbs[0].id);
  });

  test('a meal deleted here and edited later elsewhere is back with one sample', async () => {
    await a.meals.remove('lunch');
    clock += 1000;
    await b.write('lunch', 'Soup and bread');
    await syncAll(a, b, a);
    expect(await a.notes()).toEqual({ lunch: 'Soup and bread' });
    expect([...a.health.carbs, ...b.health.carbs]).toMatchObject([{ grams: 45 }]);
  });

  test('a pulled edit corrects the one that is there, and a pulled delete removes it', async () => {
    await b.write('lunch', 'Soup', { carbsG: 20 });
    await syncAll(b, a);
    expect(a.health.carbs).toMatchObject([{ grams: 20 }]);
    await b.meals.removeAll();
    await syncAll(b, a);
    expect(a.health.carbs).toEqual([]);
  });
});

describe('a damaged row on this device', () => {
  test('is set aside and counted until it is corrected, and the rest sync', async () => {
    await a.write('odd', 'Too sweet', { carbsG: 900 });
    await a.write('tea', 'Tea');
    expect(await a.sync()).toMatchObject({ result: 'synced', setAside: { here: [{ id: 'odd' }], inCloud: 0 } });
    expect(await b.sync()).toMatchObject({ skipped: [], setAside: { here: [], inCloud: 0 } });
    expect(await b.notes()).toEqual({ lunch: 'Soup', tea: 'Tea' });
    await a.write('odd', 'Too sweet', { carbsG: 90 });
    expect(await a.sync()).toMatchObject({ setAside: { here: [] } });
    await b.sync();
    expect(await b.notes()).toMatchObject({ odd: 'Too sweet' });
  });

  test.each(['{', 'null'])('that holds %s for a history or a kept edit stops nothing', async (text) => {
    await a.database.run('UPDATE sync_versions SET history = ?', [text]);
    await a.database.run('INSERT INTO sync_conflicts (json) VALUES (?)', [text]);
    await a.write('tea', 'Tea');
    await syncAll(a, b);
    expect([await b.notes(), await a.kept()]).toEqual([{ lunch: 'Soup', tea: 'Tea' }, []]);
  });
});

describe('cloud files', () => {
  const fileWith = (change) => {
    const file = JSON.parse(cloudText());
    const [entry] = file.entries;
    file.entries.unshift({ ...structuredClone(entry), id: 'valid-neighbour' });
    entry.updatedAt += 1000;
    change(entry, file);
    return JSON.stringify(file);
  };

  test('have the documented format', () => {
    expect(JSON.parse(cloudText())).toEqual({
      format: 1,
      entries: [
        {
          id: 'lunch',
          updatedAt: NOON,
          history: [expect.stringMatching(/^[0-9a-f]{8}$/)],
          meal: { createdAt: NOON, ...content({ note: 'Soup' }) },
        },
      ],
    });
  });

  test('carry every value that a meal can hold', async () => {
    const fields = { time: -1, photoAssetId: 'ph://A1/L0/001', photoTakenAt: NOON + 0.5, carbsG: 12.5, readingId: 'r' };
    const notes = { emoji: '🍮'.repeat(500), quotes: `'); DROP TABLE meals; -- "\\\n`, ['__proto__']: '123' };
    for (const [id, note] of Object.entries(notes)) await a.write(id, note, fields);
    await syncAll(a, b);
    const arrived = (await b.entries()).filter(({ id }) => id !== 'lunch');
    expect(Object.fromEntries(arrived.map(({ id, note }) => [id, note]))).toEqual(notes);
    expect(arrived).toMatchObject([fields, fields, fields]);
  });

  test.each([
    ['is empty', 'damaged', () => ''],
    ['is cut short', 'damaged', () => cloudText().slice(0, -5)],
    ['is another kind of JSON', 'damaged', () => 'null'],
    ['has no entries', 'damaged', () => '{"format":1}'],
    ['is 0.9 MB of empty entries', 'damaged', () => JSON.stringify({ format: 1, entries: Array(300_000).fill({}) })],
    ['is over 32 MB', 'too-large', () => fileWith(() => {}).padEnd(32_000_001)],
    ['is of a newer format', 'newer-format', () => fileWith((_, file) => (file.format = 2))],
  ])('one that %s changes nothing here, and is left in place', async (_, reason, makeText) => {
    const text = makeText();
    cloud.files.set('odd', text);
    const before = await a.entries();
    expect(await a.sync()).toMatchObject({ result: 'synced', skipped: [reason] });
    expect(await a.entries()).toEqual(before);
    await a.write('tea', 'Tea');
    await syncAll(a, b);
    expect(await b.notes()).toEqual({ lunch: 'Soup', tea: 'Tea' });
    expect([cloud.files.get('odd') === text, cloud.files.size]).toEqual([true, 2]);
  });

  test.each([
    ['a text stamp', (entry) => (entry.updatedAt = 'later')],
    ['half a character for an id', (entry) => (entry.id = '\ud800')],
    ['no history', (entry) => (entry.history = [])],
    ['an endless history', (entry) => (entry.history = Array(400_000).fill(0))],
    ['no meal', (entry) => delete entry.meal],
    ['a note too long', ({ meal }) => (meal.note = 'x'.repeat(501))],
    ['501 g of carbs', ({ meal }) => (meal.carbsG = 501)],
    ['a time beyond any date', ({ meal }) => (meal.time = 1e16)],
    ['a web photo', ({ meal }) => (meal.photoAssetId = 'https://example.invalid/a')],
  ])('an entry with %s is set aside and counted, its neighbours sync, and its file stays', async (_, change) => {
    const text = fileWith(change);
    cloud.files.set('odd', text);
    const [lunch] = await a.entries();
    expect(await a.sync()).toMatchObject({ result: 'synced', skipped: [], setAside: { here: [], inCloud: 1 } });
    expect(await a.entries()).toEqual([lunch, expect.objectContaining({ id: 'valid-neighbour' })]);
    expect([cloud.files.get('odd') === text, cloud.files.size]).toEqual([true, 2]);
  });

  test('a file goes once a later save has replaced its bad entry', async () => {
    cloud.files.set(
      'odd',
      fileWith(({ meal }) => (meal.carbsG = 501)),
    );
    await a.sync();
    clock += 2000;
    await a.write('lunch', 'Stew');
    expect(await a.sync()).toMatchObject({ setAside: { inCloud: 0 } });
    expect(cloudText()).not.toContain('"carbsG":501');
  });

  test('a file of empty entries is given up after its first hundred', () => {
    let looked = 0;
    const entries = Array(300_000).fill({
      get id() {
        return void looked++;
      },
    });
    jest.spyOn(JSON, 'parse').mockReturnValueOnce({ format: 1, entries });
    expect(decodeCloudFile('')).toBe('damaged');
    JSON.parse.mockRestore();
    expect(looked).toBeLessThan(500);
  });

  test('none is written that would be too large to read', () => {
    const [entry] = JSON.parse(cloudText()).entries;
    entry.meal.note = '🍮'.repeat(500);
    expect(() => encodeCloudFile(Array(16_000).fill(entry))).toThrow('too-many-notes');
  });

  test('an empty cloud means "upload again"', async () => {
    cloud.files.clear();
    await b.sync();
    expect(await b.notes()).toEqual({ lunch: 'Soup' });
    expect(cloudText()).toContain('Soup');
  });

  test('with nothing changed, none is read or written', async () => {
    const calls = ['read', 'create', 'remove'].map((name) => jest.spyOn(cloud.folder, name));
    clock += 1000;
    await syncAll(a, b);
    expect(calls.map((call) => call.mock.calls.length)).toEqual([0, 0, 0]);
    expect(a.service.lastSyncAt()).toBe(clock);
  });

  test('two devices that sync at once leave the notes of both in the cloud', async () => {
    await a.write('tea', 'Tea');
    await b.write('cake', 'Cake');
    for (let round = 0; round < 3; round++) await Promise.all([a.sync(), b.sync()]);
    const newcomer = await openSyncedDevice(cloud.folder);
    expect(cloud.files.size).toBe(1);
    await newcomer.sync();
    expect(await newcomer.notes()).toEqual({ lunch: 'Soup', tea: 'Tea', cake: 'Cake' });
  });
});

describe('accounts', () => {
  test('a different one gets nothing until the person agrees', async () => {
    cloud.account = 'second';
    cloud.files.clear();
    expect(await a.sync()).toEqual({ result: 'other-account', account: 'second' });
    expect(cloud.files.size).toBe(0);
    await a.service.acceptAccount('second');
    await a.sync();
    expect(cloudText()).toContain('Soup');
  });

  test.each([
    ['the account changes', () => (cloud.account = 'second')],
    ['sync is turned off', () => a.service.turnOff()],
  ])('nothing is uploaded if %s during the pull', async (_, change) => {
    await a.write('tea', 'Tea');
    jest.spyOn(cloud.folder, 'list').mockImplementationOnce(async () => (await change(), []));
    await a.sync();
    expect(cloudText()).not.toContain('Tea');
  });
});
