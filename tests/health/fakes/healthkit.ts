import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { NativeModules, Platform } from 'react-native';

// Stands in for react-native-health's Objective-C, as patched, with HealthKit behind it as Apple documents it.

const nativeSource = (part) =>
  readFileSync(`node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit${part}.m`, 'utf8');

export const ACTIVITY_NAMES = [
  ...nativeSource('+TypesAndPermissions').matchAll(/@"(\w+)": @\(HKWorkoutActivityType/g),
].map(([, name]) => name);

const MGDL_PER_MMOL = 18.0156;
const DAY = 86_400_000;
const ERRORS = {
  denied: [4, 'Not authorized'],
  neverAsked: [5, 'Authorization not determined'],
  locked: [6, 'Protected health data is inaccessible'],
};

const freshState = () => ({
  available: true,
  iosVersion: '26.0',
  /** Whether the person shares only the last 30 days, as iOS 27 lets them. */
  recentOnly: false,
  locked: false,
  asked: false,
  /** What the person turns off on the permission sheet, such as `read StepCount`. */
  refuses: (permission) => false,
  /** Saves fail once this many samples are held. */
  capacity: Infinity,
  samples: [],
  /** Everything that would have raised an Objective-C exception. */
  crashes: [],
  reads: 0,
  largestReply: 0,
  savesInFlight: 0,
  mostSavesInFlight: 0,
});

export const healthKit = {
  ...freshState(),
  reset: () => Object.assign(healthKit, freshState()),
  /** Adds another app's sample. Glucose is in mg/dL and energy in kcal. */
  add: (type, start, fields) =>
    healthKit.samples.push({
      id: randomUUID().toUpperCase(),
      type,
      start,
      end: start,
      sourceName: 'Sensor',
      ...fields,
    }),
};

if (Platform.OS === 'ios') Object.defineProperty(Platform, 'Version', { get: () => healthKit.iosVersion });

const parseDate = (text) => (/T\d\d:\d\d:\d\d\.\d{3}(Z|[+-]\d\d:?\d\d)$/.test(text) ? Date.parse(text) : null);
const dateOption = (text, fallback) => (text === undefined ? fallback : parseDate(text));
const formatDate = (time) => new Date(Math.round(time) + 3_600_000).toISOString().replace('Z', '+0100');

const describedError = ([code, text]) => ({
  message: `An error occuredError Domain=com.apple.healthkit Code=${code} "${text}" UserInfo={NSLocalizedDescription=${text}}`,
});
const codedError = ([code, text]) => ({
  code: `ECOM.APPLE.HEALTHKIT${code}`,
  domain: 'com.apple.healthkit',
  message: text,
});

const answer = (callback, error, result?) => void Promise.resolve().then(() => callback(error, result));

const mayWrite = (type) => healthKit.asked && !healthKit.refuses(`write ${type}`);
const writeError = (type) => (mayWrite(type) ? null : healthKit.asked ? ERRORS.denied : ERRORS.neverAsked);

const read = (type, input, callback, shape) => {
  const from = dateOption(input.startDate, null);
  const to = dateOption(input.endDate, Date.now()) ?? Infinity;
  if (from === null) return answer(callback, { message: 'startDate is required in options' });
  if (healthKit.locked) return answer(callback, describedError(ERRORS.locked));
  if (!healthKit.asked) return answer(callback, describedError(ERRORS.neverAsked));
  const found = healthKit.samples
    .filter((sample) => sample.type === type && sample.start >= from && sample.start < to)
    // A refused read shows the app its own samples alone.
    .filter((sample) => sample.own || !healthKit.refuses(`read ${type}`))
    .filter((sample) => sample.own || !healthKit.recentOnly || sample.start > Date.now() - 30 * DAY)
    .sort((a, b) => (input.ascending ? a.end - b.end : b.end - a.end))
    .slice(0, input.limit || Infinity);
  healthKit.reads += 1;
  healthKit.largestReply = Math.max(healthKit.largestReply, found.length);
  answer(callback, null, found.map(shape));
};

const quantityShape = (divisor) => (sample) => ({
  id: sample.id,
  value: sample.value / divisor,
  sourceName: sample.sourceName,
  startDate: formatDate(sample.start),
  endDate: formatDate(sample.end),
  ...(sample.metadata && { metadata: sample.metadata }),
});

const intervalShape = ({ start, end, sourceName, metadata = null }) => ({
  start: formatDate(start),
  end: formatDate(end),
  sourceName,
  metadata,
});

const keep = (sample) => {
  const key = sample.metadata?.HKMetadataKeySyncIdentifier;
  const held = key
    ? healthKit.samples.findIndex(({ own, metadata }) => own && metadata?.HKMetadataKeySyncIdentifier === key)
    : -1;
  if (held < 0) healthKit.samples.push(sample);
  else if (sample.metadata.HKMetadataKeySyncVersion > healthKit.samples[held].metadata.HKMetadataKeySyncVersion) {
    healthKit.samples[held] = sample;
  }
};

const save = (type, fields, callback, toError = describedError) => {
  const { start, end, value = 0, metadata = {} } = fields;
  const halfNamed = 'HKMetadataKeySyncIdentifier' in metadata !== 'HKMetadataKeySyncVersion' in metadata;
  if (start === null || end === null || end < start || end - start > 4 * DAY || !(value >= 0) || halfNamed) {
    healthKit.crashes.push(fields);
    throw new Error('_HKObjectValidationFailureException');
  }
  const error = writeError(type) ?? (healthKit.samples.length >= healthKit.capacity ? [100, 'Disk full'] : null);
  const sample = { id: randomUUID().toUpperCase(), type, own: true, sourceName: 'Glucose Timeline', ...fields };
  if (!error) keep(sample);
  healthKit.mostSavesInFlight = Math.max(healthKit.mostSavesInFlight, ++healthKit.savesInFlight);
  const finish = (...reply) => {
    healthKit.savesInFlight -= 1;
    callback(...reply);
  };
  answer(finish, error && toError(error), type === 'StepCount' ? value : sample.id);
};

const glucoseUnit = ({ unit }) => (unit === 'mgPerdL' ? 1 : MGDL_PER_MMOL);

// As on the New Architecture, the methods are on the prototype: copying the module gives nothing.
NativeModules.AppleHealthKit = Object.create({
  isAvailable: (callback) => answer(callback, null, healthKit.available),
  initHealthKit({ permissions }, callback) {
    if (!healthKit.available) return answer(callback, { message: 'HealthKit data is not available' });
    healthKit.asked = permissions;
    answer(callback, null, true);
  },
  getAuthStatus({ permissions }, callback) {
    if (!healthKit.available) return answer(callback, { message: 'HealthKit data is not available' });
    const status = (type) => (mayWrite(type) ? 2 : healthKit.asked ? 1 : 0);
    // The names pass through an NSSet, which keeps no order.
    const statuses = (types) => types.toReversed().map(status);
    answer(callback, null, { permissions: { read: statuses(permissions.read), write: statuses(permissions.write) } });
  },
  getBloodGlucoseSamples: (input, callback) => read('BloodGlucose', input, callback, quantityShape(glucoseUnit(input))),
  getCarbohydratesSamples: (input, callback) => read('Carbohydrates', input, callback, quantityShape(1)),
  getSamples: (input, callback) =>
    input.type === 'StepCount'
      ? read('StepCount', input, callback, (sample) => ({ ...intervalShape(sample), quantity: sample.value }))
      : read('Workout', input, callback, (sample) => ({
          ...intervalShape(sample),
          id: sample.id,
          activityName: sample.activity,
          duration: (sample.end - sample.start - (sample.paused ?? 0)) / 1000,
          calories: sample.value ?? 0,
        })),
  saveBloodGlucoseSample(input, callback) {
    const start = dateOption(input.startDate, Date.now());
    const value = input.value * glucoseUnit(input);
    save('BloodGlucose', { start, end: dateOption(input.endDate, start), value, metadata: input.metadata }, callback);
  },
  saveCarbohydratesSample({ date, value, metadata }, callback) {
    const start = dateOption(date, Date.now());
    save('Carbohydrates', { start, end: start, value, metadata }, callback);
  },
  saveSteps: ({ startDate, endDate, value, metadata }, callback) =>
    save('StepCount', { start: parseDate(startDate), end: parseDate(endDate), value, metadata }, callback, codedError),
  saveWorkout({ startDate, endDate, type, energyBurned, energyBurnedUnit, metadata }, callback) {
    const activity = ACTIVITY_NAMES.includes(type) ? type : 'AmericanFootball';
    const value = energyBurnedUnit === 'calorie' ? energyBurned / 1000 : undefined;
    save('Workout', { start: parseDate(startDate), end: parseDate(endDate), activity, value, metadata }, callback);
  },
  deleteCarbohydratesSample(id, callback) {
    if (!/^[\dA-F-]{36}$/i.test(id)) healthKit.crashes.push(id);
    const error = writeError('Carbohydrates');
    if (error) return answer(callback, describedError(error));
    const before = healthKit.samples.length;
    healthKit.samples = healthKit.samples.filter((sample) => !(sample.own && sample.id === id));
    answer(callback, null, before - healthKit.samples.length);
  },
});
