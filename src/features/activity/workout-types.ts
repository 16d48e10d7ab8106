/** The app's own names for workouts, as written in CSV files, with their labels. */
const WORKOUT_LABELS = {
  walking: 'Walking',
  running: 'Running',
  cycling: 'Cycling',
  swimming: 'Swimming',
  hiking: 'Hiking',
  strength_training: 'Strength training',
  yoga: 'Yoga',
  other: 'Workout',
} as const;

export type WorkoutType = keyof typeof WORKOUT_LABELS;

export const workoutLabel = (type: WorkoutType): string => WORKOUT_LABELS[type];

/** The type that a name stands for, in any letter case or spacing. An unknown name is `other`. */
export const workoutTypeNamed = (name: string): WorkoutType => {
  const key = name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return Object.keys(WORKOUT_LABELS).includes(key) ? (key as WorkoutType) : 'other';
};
