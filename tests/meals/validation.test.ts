import { checkMealFields } from '@/features/meals/meal.validation';

const check = (fields, facts = {}) =>
  checkMealFields({ time: 1000, note: '', carbs: '', ...fields }, { now: 1000, hasPhoto: true, ...facts });

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['١٢٫٥', 12.5],
  ['۱۲.۵', 12.5],
  [' 45 ', 45],
  ['45.', 45],
  [',25', 0.25],
  ['0', 0],
  ['500', 500],
  ['', null],
  [' ', null],
])('carbs of %j are %s g', (carbs, carbsG) => {
  expect(check({ carbs })).toEqual({ value: { time: 1000, note: '', carbsG }, errors: {} });
});

test.each(['500.01', '-1', '1,000', '1e2', '0x10', '4 5', '45 g', '1.2.3', '.', 'NaN'])(
  'carbs of %j are refused',
  (carbs) => {
    expect(check({ carbs })).toEqual({ value: null, errors: { carbs: expect.stringContaining('0 to 500') } });
  },
);

test.each(['x', '🍝'])('a note holds 500 of %s, and no more', (character) => {
  expect(check({ note: character.repeat(500) }).errors).toEqual({});
  expect(check({ note: character.repeat(501) })).toEqual({ value: null, errors: { note: expect.any(String) } });
});

test('a time in the future is refused', () => {
  expect(check({ time: 1001 })).toEqual({ value: null, errors: { time: expect.stringContaining('future') } });
});

test('a time before 1970 is refused, unless the meal is stored with it', () => {
  expect(check({ time: 0 }).errors).toEqual({});
  expect(check({ time: -1 }).errors).toEqual({ time: expect.stringContaining('1970') });
  expect(check({ time: -1 }, { storedTime: 5 }).value).toBeNull();
  expect(check({ time: -1 }, { storedTime: -1 }).errors).toEqual({});
});

test('a new meal needs a photo, a note or carbs', () => {
  const errorsOf = (fields, facts = {}) => check(fields, { hasPhoto: false, ...facts }).errors;
  expect(errorsOf({ note: ' \n', carbs: ' ' })).toEqual({ content: 'Add a photo, a note or carbs.' });
  expect([errorsOf({ note: 'Tea' }), errorsOf({ carbs: '0' }), errorsOf({}, { storedTime: 1000 })]).toEqual([
    {},
    {},
    {},
  ]);
});
