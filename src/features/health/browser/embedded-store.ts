import type { WorkoutType } from '@/features/activity/workout-types';
import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';
import { findCarbsIn } from '../find-carbs';
import type { CarbSample, HealthAccess, HealthRecords, HealthStore, NewRecord, RecordType } from '../health.types';
import { forEveryType } from '../permissions';
import { checkBatchSize } from '../write.validation';

const SCHEMA = [
  `CREATE TABLE health_records (
     id INTEGER PRIMARY KEY, type TEXT NOT NULL, start REAL NOT NULL, finish REAL NOT NULL,
     value REAL, workout_type TEXT, source TEXT NOT NULL);
   CREATE INDEX health_records_by_start ON health_records (type, start);
   CREATE TABLE health_carbs (
     id INTEGER PRIMARY KEY AUTOINCREMENT, meal_id TEXT NOT NULL, time REAL NOT NULL, grams REAL NOT NULL);
   CREATE INDEX health_carbs_by_meal ON health_carbs (meal_id);`,
  'ALTER TABLE health_records ADD COLUMN kind TEXT',
];

type Columns = {
  id: number[];
  start: number[];
  finish: number[];
  value: number[];
  workout_type: WorkoutType[];
  source: string[];
  kind: HealthRecords['glucose']['kindHint'][];
};

type Shape<Type extends RecordType> = {
  columns: (keyof Columns)[];
  records: (columns: Columns) => HealthRecords[Type][];
};

const SHAPES: { [Type in RecordType]: Shape<Type> } = {
  glucose: {
    columns: ['id', 'start', 'value', 'source', 'kind'],
    records: ({ id, start, value, source, kind }) =>
      start.map((time, row) => ({
        id: String(id[row]),
        time,
        mgdl: value[row],
        source: source[row],
        kindHint: kind[row],
      })),
  },
  steps: {
    columns: ['start', 'finish', 'value', 'source'],
    records: ({ start, finish, value, source }) =>
      value.map((count, row) => ({ start: start[row], end: finish[row], count, source: source[row] })),
  },
  workout: {
    columns: ['id', 'start', 'finish', 'value', 'workout_type', 'source'],
    records: ({ id, start, finish, value, workout_type, source }) =>
      workout_type.map((type, row) => ({
        id: String(id[row]),
        type,
        start: start[row],
        end: finish[row],
        energyKcal: value[row],
        source: source[row],
      })),
  },
};

// SQLite writes whole numbers far more quickly.
const asJsonList = (column: keyof Columns) =>
  `json_group_array(${column === 'start' || column === 'finish' ? `CAST(${column} AS INTEGER)` : column}) AS ${column}`;

const toColumns = (record: NewRecord) => {
  if (record.type === 'glucose') {
    return [record.type, record.time, record.time, record.mgdl, null, record.source, record.kindHint];
  }
  if (record.type === 'steps') return [record.type, record.start, record.end, record.count, null, record.source];
  return [record.type, record.start, record.end, record.energyKcal, record.workoutType, record.source];
};

const access = async (): Promise<HealthAccess> => ({
  availability: 'ready',
  read: forEveryType('granted'),
  write: forEveryType('granted'),
  history: 'granted',
});

/** The browser's health store. Records cross to and from SQLite as a few JSON texts, far quicker than row by row. */
export const openEmbeddedStore = async (database: Database): Promise<HealthStore> => {
  await migrate(database, 'browser-health', SCHEMA);
  const listCarbs: HealthStore['listCarbs'] = async ({ from, to }) => {
    const [{ json }] = await database.all<{ json: string }>(
      `SELECT json_group_array(json_object('id', CAST(id AS TEXT), 'mealId', meal_id, 'time', time, 'grams', grams)) AS json
       FROM health_carbs WHERE time >= ? AND time < ?`,
      [from, to],
    );
    return JSON.parse(json) as CarbSample[];
  };

  return {
    access,
    requestAccess: access,
    // This store has no permissions to change.
    openSettings: async () => {},
    readableSince: async () => -Infinity,

    async query(type, from, to) {
      const { columns, records } = SHAPES[type];
      const [texts] = await database.all<Record<keyof Columns, string>>(
        `SELECT ${columns.map(asJsonList).join()}
         FROM (SELECT * FROM health_records WHERE type = ? AND start >= ? AND start < ? ORDER BY start, id)`,
        [type, from, to],
      );
      return records(Object.fromEntries(columns.map((name) => [name, JSON.parse(texts[name])])) as Columns);
    },

    async extent(type) {
      const [{ first, last }] = await database.all<{ first: number | null; last: number }>(
        `SELECT (SELECT min(start) FROM health_records WHERE type = ?1) AS first,
                (SELECT max(start) FROM health_records WHERE type = ?1) AS last`,
        [type],
      );
      return first === null ? null : { first, last };
    },

    async writeBatch(records) {
      checkBatchSize(records);
      await database.run(
        `INSERT INTO health_records (type, start, finish, value, workout_type, source, kind)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
         FROM json_each(?)`,
        [JSON.stringify(records.map(toColumns))],
      );
    },

    async writeCarbs(timeISO, grams, { mealId }) {
      const [{ id }] = await database.all<{ id: number }>(
        'INSERT INTO health_carbs (meal_id, time, grams) VALUES (?, ?, ?) RETURNING id',
        [mealId, Date.parse(timeISO), grams],
      );
      return String(id);
    },

    listCarbs,
    findCarbs: findCarbsIn(listCarbs),

    async deleteSample(...ids) {
      await database.run('DELETE FROM health_carbs WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]);
    },
  };
};
