import { workoutLabel, workoutTypeNamed } from '@/features/activity/workout-types';

test.each([
  ['walking', 'Walking'],
  ['dance', 'Dance'],
  ['functional_strength_training', 'Functional strength'],
  ['traditional_strength_training', 'Weight training'],
  ['mixed_metabolic_cardio_training', 'Mixed cardio'],
  ['table_tennis', 'Table tennis'],
])('%s keeps its name and reads as %s', (name, label) => {
  expect(workoutTypeNamed(name)).toBe(name);
  expect(workoutLabel(name)).toBe(label);
});

test('a name may be spaced and cased freely, and an unknown one is other', () => {
  expect(workoutTypeNamed(' Cross-Country Skiing ')).toBe('cross_country_skiing');
  expect(['', 'quidditch', 'constructor'].map(workoutTypeNamed)).toEqual(['other', 'other', 'other']);
});
