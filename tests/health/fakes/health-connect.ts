import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

// Stands in for react-native-health-connect's Kotlin, with Health Connect behind it as Google documents it.
// Import this before the library, which takes its native module once.

const OWN_PACKAGE = 'com.example.glucosetimeline';
export const HISTORY = 'read ReadHealthDataHistory';
const DAY = 86_400_000;
const THIRTY_DAYS = 30 * DAY;

// Android's RateLimiter.java: each allowance refills evenly over its own period.
const RATE_LIMITS = [
  { access: 'read', most: 2000, period: DAY / 96 },
  { access: 'read', most: 16_000, period: DAY },
  { access: 'write', most: 1000, period: DAY / 96 },
  { access: 'write', most: 8000, period: DAY },
];

const freshState = () => ({
  sdkStatus: 3,
  initialized: false,
  inBackground: false,
  /** What the person turns off on the permission sheet, such as `read Steps`. */
  refuses: (permission) => false,
  asked: [],
  granted: new Set(),
  /** How many more reads and writes are allowed, besides the real limits. */
  quota: Infinity,
  allowances: RATE_LIMITS.map((limit) => ({ ...limit, left: limit.most, at: 0 })),
  /** The native methods and record types, such as `readRecords Steps`, that fail as a broken connection does. */
  broken: [],
  /** The most records in each page in turn, whatever was asked for. */
  pageLengths: [Infinity],
  lastToken: '',
  records: [],
  calls: [],
  settingsOpened: 0,
});

export const healthConnect = {
  ...freshState(),
  reset: () => Object.assign(healthConnect, freshState()),
  /** Adds another app's record. */
  add: (type, start, { metadata, ...fields }) =>
    healthConnect.records.push({
      type,
      start,
      ...fields,
      metadata: { id: randomUUID(), dataOrigin: 'com.sensor', clientRecordId: null, recordingMethod: 0, ...metadata },
    }),
};

const fail = (code, message) => {
  throw Object.assign(new Error(message), { code });
};

const requireClient = () =>
  healthConnect.initialized || fail('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');

const spendCall = (access) => {
  const allowances = healthConnect.allowances.filter((allowance) => allowance.access === access);
  for (const allowance of allowances) {
    const { most, period, left, at } = allowance;
    const refill = (Math.max(0, Date.now() - at) / period) * most;
    Object.assign(allowance, { left: Math.min(most, left + refill), at: Date.now() });
  }
  if (healthConnect.quota-- <= 0 || allowances.some(({ left }) => left < 1))
    fail('SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0.3 requested: 1');
  for (const allowance of allowances) allowance.left -= 1;
};

const admit = (method, access, type) => {
  requireClient();
  healthConnect.calls.push(method);
  if (healthConnect.broken.includes(`${method} ${type}`)) fail('UNDERLYING_ERROR', 'Binder died');
  if (!healthConnect.granted.has(`${access} ${type}`)) fail('PERMISSION_ERROR', `Caller lacks permission for ${type}`);
  if (access === 'read' && healthConnect.inBackground) fail('PERMISSION_ERROR', 'Caller must be in foreground');
  spendCall(access);
};

const parseInstant = (text) =>
  /^\d{4}-.*Z$/.test(text) ? Date.parse(text) : fail('UNKNOWN_ERROR', `Text '${text}' could not be parsed`);
const formatInstant = (time) => new Date(time).toISOString().replace('.000Z', 'Z');

const parseRange = ({ startTime, endTime }) => {
  const [from, to] = [parseInstant(startTime), parseInstant(endTime)];
  return from < to ? { from, to } : fail('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
};

const visible = (type, { from, to }) =>
  healthConnect.records.filter(
    (record) =>
      record.start >= from &&
      record.start < to &&
      record.type === type &&
      (healthConnect.granted.has(HISTORY) ||
        record.metadata.dataOrigin === OWN_PACKAGE ||
        record.start > Date.now() - THIRTY_DAYS),
  );

const toReply = ({ type, start, end, mgdl, grams, kcal, ...fields }) => {
  // Android stores a record of no length, and the client fails on it.
  if (end <= start) fail('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
  if (type === 'BloodGlucose') {
    const level = { inMilligramsPerDeciliter: mgdl, inMillimolesPerLiter: mgdl / 18 };
    return { time: formatInstant(start), level, specimenSource: 0, ...fields };
  }
  const carbs = type === 'Nutrition' && { totalCarbohydrate: { inGrams: grams ?? 0 } };
  const energy = type.endsWith('CaloriesBurned') && { energy: { inKilocalories: kcal, inCalories: kcal * 1000 } };
  return { startTime: formatInstant(start), endTime: formatInstant(end), ...carbs, ...energy, ...fields };
};

const fromRequest = ({ recordType: type, time, startTime, endTime, level, totalCarbohydrate, metadata, ...fields }) => {
  const start = parseInstant(time ?? startTime);
  const end = time ? undefined : parseInstant(endTime);
  if (end <= start) fail('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
  if (start > Date.now()) fail('ARGUMENT_VALIDATION_ERROR', 'Record start time must not be in the future');
  if (type === 'Steps' && !(fields.count >= 1 && fields.count <= 1_000_000))
    fail('ARGUMENT_VALIDATION_ERROR', 'count is out of range');
  return {
    ...fields,
    type,
    start,
    end,
    mgdl: level && level.value * (level.unit === 'millimolesPerLiter' ? 18 : 1),
    grams: totalCarbohydrate?.value,
    metadata: { clientRecordVersion: 0, recordingMethod: 0, ...metadata, id: randomUUID(), dataOrigin: OWN_PACKAGE },
  };
};

const upsert = (record) => {
  const { clientRecordId, clientRecordVersion } = record.metadata;
  const held = healthConnect.records.find(
    ({ metadata }) =>
      clientRecordId && metadata.clientRecordId === clientRecordId && metadata.dataOrigin === OWN_PACKAGE,
  );
  if (!held) healthConnect.records.push(record);
  else if (clientRecordVersion >= held.metadata.clientRecordVersion) {
    Object.assign(held, record, { metadata: { ...record.metadata, id: held.metadata.id } });
  }
  return (held ?? record).metadata.id;
};

const reportGrants = () =>
  [...healthConnect.granted]
    .filter((permission) => permission !== HISTORY)
    .map((permission) => permission.split(' '))
    .map(([accessType, recordType]) => ({ accessType, recordType }));

NativeModules.HealthConnect = {
  getSdkStatus: async () => healthConnect.sdkStatus,
  async initialize() {
    if (healthConnect.sdkStatus !== 3) fail('SERVICE_UNAVAILABLE', 'Service not available');
    return (healthConnect.initialized = true);
  },
  openHealthConnectSettings() {
    if (healthConnect.sdkStatus !== 3) throw new Error('ActivityNotFoundException');
    healthConnect.settingsOpened += 1;
  },
  async requestPermission(permissions) {
    requireClient();
    healthConnect.asked = permissions.map(({ accessType, recordType }) => `${accessType} ${recordType}`);
    healthConnect.granted = new Set(healthConnect.asked.filter((permission) => !healthConnect.refuses(permission)));
    return reportGrants();
  },
  getGrantedPermissions: async () => requireClient() && reportGrants(),
  async readRecords(type, { timeRangeFilter, ascendingOrder = true, pageSize = 1000, pageToken }) {
    const range = parseRange(timeRangeFilter);
    admit('readRecords', 'read', type);
    if (pageSize > 5000) fail('ARGUMENT_VALIDATION_ERROR', 'Maximum page size is 5000');
    const all = visible(type, range).sort((a, b) => (ascendingOrder ? a.start - b.start : b.start - a.start));
    const [page, first] = pageToken ? pageToken.split(':').map(Number) : [0, 0];
    const next = first + Math.min(pageSize, healthConnect.pageLengths[page % healthConnect.pageLengths.length]);
    return {
      records: all.slice(first, next).map(toReply),
      pageToken: next < all.length ? `${page + 1}:${next}` : healthConnect.lastToken,
    };
  },
  async insertRecords(records) {
    const parsed = records.map(fromRequest);
    admit('insertRecords', 'write', records[0].recordType);
    return parsed.map(upsert);
  },
  async deleteRecordsByUuids(type, ids) {
    admit('deleteRecordsByUuids', 'write', type);
    const kept = healthConnect.records.filter(({ metadata }) => !ids.includes(metadata.id));
    if (healthConnect.records.length - kept.length < ids.length)
      fail('UNDERLYING_ERROR', 'Request contains invalid UID.');
    healthConnect.records = kept;
    return true;
  },
};
