import { withPhotos } from '@/features/meals/bulk-add/photo-drafts';
import { galleryRows } from '@/features/meals/gallery/gallery-rows';
import { readPhotoMeals } from '@/features/meals/meals.repository';
import { findPhotosInMeals } from '@/features/meals/photo-meals';
import { openPhotoLibrary } from '@/features/photos/photos.platform';
import { phone } from '../photos/fake-media-library';
import { content, NOON, openDevice } from './support';

const addToPhone = (takenAt) => ({ id: phone.add(takenAt), takenAt });

beforeEach(() => phone.reset());

test('a photo is already a meal exactly when a meal shows it, whichever device added that', async () => {
  const { service, database } = await openDevice();
  const photos = [NOON, NOON, NOON + 1, NOON + 2, null, null].map(addToPhone);
  const [own, , synced, deleted, undated, undatedElsewhere] = photos;
  await service.addPhotos([own, deleted, undated].map((photo) => ({ mealId: photo.id, photo, time: NOON })));
  await service.remove(deleted.id);
  await service.save('a', content({ photoAssetId: 'ph://elsewhere', photoTakenAt: synced.takenAt }));
  await service.save('b', content({ photoAssetId: undatedElsewhere.id }));
  const found = await findPhotosInMeals(database, await openPhotoLibrary(), photos);
  expect(new Set(found.keys())).toEqual(new Set([own.id, synced.id, undated.id]));
});

test('a photo with no capture time, or one in the future or before 1970, needs a time and is listed first', () => {
  const [late, early, undated, future, ancient] = [NOON, NOON - 1, null, NOON + 1, -1].map(addToPhone);
  expect(withPhotos(withPhotos([], [late, early], NOON), [undated, late, future, ancient], NOON)).toMatchObject([
    { photo: undated, needsTime: true, time: null },
    { photo: future, needsTime: true, time: null },
    { photo: ancient, needsTime: true, time: null },
    { photo: early, needsTime: false, time: NOON - 1 },
    { photo: late, needsTime: false, time: NOON },
  ]);
});

test("the gallery's pages miss and repeat no meal where times are equal", async () => {
  const { service, database } = await openDevice();
  await service.addPhotos([...'abcde'].map((mealId) => ({ mealId, photo: addToPhone(NOON), time: NOON })));
  await service.save('no photo', content());
  const first = await readPhotoMeals(database, { time: NOON + 1, id: '' }, 3);
  const second = await readPhotoMeals(database, first.at(-1), 3);
  expect([...first, ...second].map(({ id }) => id)).toEqual([...'edcba']);
});

test.each([
  ['Europe/London', ['2026-10-26', 1, '2026-10-25', 2, 1, '2026-10-24', 1]],
  ['America/New_York', ['2026-10-25', 2, 1, '2026-10-24', 2]],
])('the gallery groups by the local day in %s', (zone, expected) => {
  setTimeZone(zone);
  const times = ['26T00:00', '25T23:59', '25T12:00', '24T23:00', '24T22:59'];
  const rows = galleryRows(
    times.map((end) => ({ id: end, time: Date.parse(`2026-10-${end}Z`) })),
    2,
  );
  expect(rows.map((row) => row.day?.date ?? row.meals.length)).toEqual(expected);
});
