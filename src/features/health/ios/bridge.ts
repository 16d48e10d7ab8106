import { NativeModules } from 'react-native';
import type { ReadingKind } from '@/features/glucose/rules/reading';
import { HealthFailure, PermissionDenied, unexplainedFailure } from '../health.errors';

// react-native-health's typings differ from its Objective-C, so these are declared from the source.
export type Metadata = {
  HKMetadataKeySyncIdentifier?: string;
  HKWasUserEntered?: boolean | number;
  /** This app's own key, for the kind of an imported reading. HealthKit has none. */
  GlucoseTimelineKind?: ReadingKind;
};
type Origin = { sourceName: string; metadata?: Metadata | null };
export type QuantitySample = Origin & { id: string; startDate: string; value: number };
export type StepsSample = Origin & { start: string; end: string; quantity: number };
export type WorkoutSample = Origin & {
  id: string;
  start: string;
  end: string;
  activityName: string;
  calories: number;
  /** In seconds, without pauses. */
  duration: number;
};

export type SampleQuery = { startDate: string; endDate: string; limit?: number; ascending?: boolean };
type Permissions = { permissions: { read: string[]; write: string[] } };
type Named = { metadata: Metadata & { HKMetadataKeySyncIdentifier: string; HKMetadataKeySyncVersion: number } };
type Interval = { startDate: string; endDate: string };

type Calls = {
  isAvailable: () => boolean;
  initHealthKit: (input: Permissions) => boolean;
  getAuthStatus: (input: Permissions) => { permissions: { write: number[] } };
  getBloodGlucoseSamples: (input: SampleQuery & { unit: 'mgPerdL' }) => QuantitySample[];
  getCarbohydratesSamples: (input: SampleQuery & { unit: 'gram' }) => QuantitySample[];
  getSamples: (input: SampleQuery & { type: 'StepCount' | 'Workout' }) => StepsSample[] | WorkoutSample[];
  saveBloodGlucoseSample: (input: Named & { startDate: string; value: number; unit: 'mgPerdL' }) => string;
  saveCarbohydratesSample: (input: Named & { date: string; value: number; unit: 'gram' }) => string;
  saveSteps: (input: Named & Interval & { value: number }) => number;
  saveWorkout: (
    input: Named & Interval & { type: string; energyBurned?: number; energyBurnedUnit?: 'calorie' },
  ) => string;
  deleteCarbohydratesSample: (id: string) => number;
};

const HK_ERROR = { denied: 4, neverAsked: 5, locked: 6 };

// `saveSteps` gives HealthKit's error number in `code`; the other calls, within the message.
const errorNumber = ({ code, message }: { code?: string; message?: string }) =>
  Number(/com\.apple\.healthkit(?: Code=)?(\d+)/i.exec(`${code} ${message}`)?.[1]);

const toFailure = (error: object) => {
  const number = errorNumber(error);
  if (number === HK_ERROR.denied || number === HK_ERROR.neverAsked) return new PermissionDenied();
  if (number === HK_ERROR.locked) return new HealthFailure('Health is closed while the phone is locked. Try again.');
  return unexplainedFailure(error);
};

/** Calls the native module itself: the package's own export copies its methods, and finds none on the New Architecture. */
export const callHealthKit = <Name extends keyof Calls>(name: Name, ...input: Parameters<Calls[Name]>) =>
  new Promise<ReturnType<Calls[Name]>>((resolve, reject) => {
    NativeModules.AppleHealthKit[name](...input, (error: object | null, result: ReturnType<Calls[Name]>) =>
      error ? reject(toFailure(error)) : resolve(result),
    );
  });

/** Dates come back with an offset such as `+0100`, and `Date.parse` is only bound to read `+01:00`. */
export const parseHealthKitDate = (text: string) => Date.parse(`${text.slice(0, -2)}:${text.slice(-2)}`);
