type Row = readonly [healthKit: string, healthConnect: string, label?: string];

/**
 * The app's own names for workouts, as written in CSV files, with each store's nearest type.
 * Where rows share a store's type, that type reads as the first of them.
 */
const WORKOUTS = {
  other: ['Other', 'OTHER_WORKOUT', 'Workout'],
  walking: ['Walking', 'WALKING'],
  running: ['Running', 'RUNNING'],
  cycling: ['Cycling', 'BIKING'],
  swimming: ['Swimming', 'SWIMMING_POOL'],
  hiking: ['Hiking', 'HIKING'],
  yoga: ['Yoga', 'YOGA'],
  traditional_strength_training: ['TraditionalStrengthTraining', 'WEIGHTLIFTING', 'Weight training'],
  strength_training: ['TraditionalStrengthTraining', 'STRENGTH_TRAINING'],
  american_football: ['AmericanFootball', 'FOOTBALL_AMERICAN'],
  australian_football: ['AustralianFootball', 'FOOTBALL_AUSTRALIAN'],
  badminton: ['Badminton', 'BADMINTON'],
  baseball: ['Baseball', 'BASEBALL'],
  basketball: ['Basketball', 'BASKETBALL'],
  boxing: ['Boxing', 'BOXING'],
  climbing: ['Climbing', 'ROCK_CLIMBING'],
  cricket: ['Cricket', 'CRICKET'],
  dance: ['Dance', 'DANCING'],
  disc_sports: ['DiscSports', 'FRISBEE_DISC'],
  downhill_skiing: ['DownhillSkiing', 'SKIING', 'Skiing'],
  elliptical: ['Elliptical', 'ELLIPTICAL'],
  fencing: ['Fencing', 'FENCING'],
  flexibility: ['Flexibility', 'STRETCHING'],
  golf: ['Golf', 'GOLF'],
  gymnastics: ['Gymnastics', 'GYMNASTICS'],
  handball: ['Handball', 'HANDBALL'],
  high_intensity_interval_training: [
    'HighIntensityIntervalTraining',
    'HIGH_INTENSITY_INTERVAL_TRAINING',
    'Interval training',
  ],
  martial_arts: ['MartialArts', 'MARTIAL_ARTS'],
  paddle_sports: ['PaddleSports', 'PADDLING'],
  pilates: ['Pilates', 'PILATES'],
  racquetball: ['Racquetball', 'RACQUETBALL'],
  rowing: ['Rowing', 'ROWING'],
  rugby: ['Rugby', 'RUGBY'],
  sailing: ['Sailing', 'SAILING'],
  skating_sports: ['SkatingSports', 'SKATING', 'Skating'],
  snowboarding: ['Snowboarding', 'SNOWBOARDING'],
  soccer: ['Soccer', 'SOCCER'],
  softball: ['Softball', 'SOFTBALL'],
  squash: ['Squash', 'SQUASH'],
  stair_climbing: ['StairClimbing', 'STAIR_CLIMBING_MACHINE'],
  stairs: ['Stairs', 'STAIR_CLIMBING'],
  surfing_sports: ['SurfingSports', 'SURFING', 'Surfing'],
  table_tennis: ['TableTennis', 'TABLE_TENNIS'],
  tennis: ['Tennis', 'TENNIS'],
  volleyball: ['Volleyball', 'VOLLEYBALL'],
  water_polo: ['WaterPolo', 'WATER_POLO'],
  wheelchair_walk_pace: ['WheelchairWalkPace', 'WHEELCHAIR', 'Wheelchair'],
  // HealthKit's own.
  archery: ['Archery', 'OTHER_WORKOUT'],
  barre: ['Barre', 'OTHER_WORKOUT'],
  bowling: ['Bowling', 'OTHER_WORKOUT'],
  cardio_dance: ['CardioDance', 'DANCING'],
  cooldown: ['Cooldown', 'OTHER_WORKOUT'],
  core_training: ['CoreTraining', 'OTHER_WORKOUT'],
  cross_country_skiing: ['CrossCountrySkiing', 'SKIING', 'Cross-country skiing'],
  cross_training: ['CrossTraining', 'OTHER_WORKOUT'],
  curling: ['Curling', 'OTHER_WORKOUT'],
  dance_inspired_training: ['DanceInspiredTraining', 'DANCING', 'Dance training'],
  equestrian_sports: ['EquestrianSports', 'OTHER_WORKOUT'],
  fishing: ['Fishing', 'OTHER_WORKOUT'],
  fitness_gaming: ['FitnessGaming', 'OTHER_WORKOUT'],
  functional_strength_training: ['FunctionalStrengthTraining', 'STRENGTH_TRAINING', 'Functional strength'],
  hand_cycling: ['HandCycling', 'OTHER_WORKOUT'],
  hockey: ['Hockey', 'OTHER_WORKOUT'],
  hunting: ['Hunting', 'OTHER_WORKOUT'],
  jump_rope: ['JumpRope', 'OTHER_WORKOUT'],
  kickboxing: ['Kickboxing', 'MARTIAL_ARTS'],
  lacrosse: ['Lacrosse', 'OTHER_WORKOUT'],
  mind_and_body: ['MindAndBody', 'OTHER_WORKOUT'],
  mixed_cardio: ['MixedCardio', 'OTHER_WORKOUT'],
  mixed_metabolic_cardio_training: ['MixedMetabolicCardioTraining', 'OTHER_WORKOUT', 'Mixed cardio'],
  pickleball: ['Pickleball', 'OTHER_WORKOUT'],
  play: ['Play', 'OTHER_WORKOUT'],
  preparation_and_recovery: ['PreparationAndRecovery', 'OTHER_WORKOUT'],
  snow_sports: ['SnowSports', 'OTHER_WORKOUT'],
  social_dance: ['SocialDance', 'DANCING'],
  step_training: ['StepTraining', 'OTHER_WORKOUT'],
  tai_chi: ['TaiChi', 'MARTIAL_ARTS'],
  track_and_field: ['TrackAndField', 'OTHER_WORKOUT'],
  water_fitness: ['WaterFitness', 'OTHER_WORKOUT'],
  water_sports: ['WaterSports', 'OTHER_WORKOUT'],
  wheelchair_run_pace: ['WheelchairRunPace', 'WHEELCHAIR'],
  wrestling: ['Wrestling', 'MARTIAL_ARTS'],
  // Health Connect's own.
  boot_camp: ['CrossTraining', 'BOOT_CAMP'],
  calisthenics: ['FunctionalStrengthTraining', 'CALISTHENICS'],
  exercise_class: ['Other', 'EXERCISE_CLASS'],
  guided_breathing: ['MindAndBody', 'GUIDED_BREATHING'],
  ice_hockey: ['Hockey', 'ICE_HOCKEY'],
  ice_skating: ['SkatingSports', 'ICE_SKATING'],
  indoor_cycling: ['Cycling', 'BIKING_STATIONARY'],
  indoor_rowing: ['Rowing', 'ROWING_MACHINE'],
  open_water_swimming: ['Swimming', 'SWIMMING_OPEN_WATER'],
  paragliding: ['Other', 'PARAGLIDING'],
  roller_hockey: ['Hockey', 'ROLLER_HOCKEY'],
  scuba_diving: ['WaterSports', 'SCUBA_DIVING'],
  snowshoeing: ['SnowSports', 'SNOWSHOEING'],
  treadmill_running: ['Running', 'RUNNING_TREADMILL'],
} as const satisfies Record<string, Row>;

export type WorkoutType = keyof typeof WORKOUTS;

export const WORKOUT_TYPES = Object.keys(WORKOUTS) as WorkoutType[];

export const workoutLabel = (type: WorkoutType): string => {
  const [, , label]: Row = WORKOUTS[type];
  return label ?? type[0].toUpperCase() + type.slice(1).replace(/_/g, ' ');
};

/** The type that a name stands for, in any letter case or spacing. An unknown name is `other`. */
export const workoutTypeNamed = (name: string): WorkoutType => {
  const key = name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return WORKOUT_TYPES.find((type) => type === key) ?? 'other';
};

export const healthKitActivity = (type: WorkoutType) => WORKOUTS[type][0];

export const healthConnectExercise = (type: WorkoutType) => WORKOUTS[type][1];
