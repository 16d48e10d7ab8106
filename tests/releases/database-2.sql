-- A database of format 2, which added removed_carbs. Never edit this file: later formats add their own.
CREATE TABLE schema_versions (part TEXT PRIMARY KEY, version INTEGER NOT NULL);

INSERT INTO schema_versions VALUES ('preferences', 1);
CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);

INSERT INTO schema_versions VALUES ('browser-health', 1);
CREATE TABLE health_records (
  id INTEGER PRIMARY KEY, type TEXT NOT NULL, start REAL NOT NULL, finish REAL NOT NULL,
  value REAL, workout_type TEXT, source TEXT NOT NULL);
CREATE INDEX health_records_by_start ON health_records (type, start);
CREATE TABLE health_carbs (
  id INTEGER PRIMARY KEY AUTOINCREMENT, meal_id TEXT NOT NULL, time REAL NOT NULL, grams REAL NOT NULL);
CREATE INDEX health_carbs_by_meal ON health_carbs (meal_id);

INSERT INTO schema_versions VALUES ('browser-photos', 1);
CREATE TABLE library_photos (id TEXT PRIMARY KEY, takenAt INTEGER, dataUri TEXT NOT NULL);
CREATE INDEX library_photos_by_time ON library_photos (takenAt, id);

INSERT INTO schema_versions VALUES ('meals', 2);
CREATE TABLE meals (
  id TEXT PRIMARY KEY, time INTEGER NOT NULL, readingId TEXT, photoAssetId TEXT, photoTakenAt INTEGER,
  note TEXT NOT NULL, carbsG REAL, healthCarbSampleId TEXT, createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL, syncState TEXT NOT NULL);
CREATE INDEX meals_by_time ON meals (time, id) WHERE deleted = 0;
CREATE INDEX photo_meals_by_time ON meals (time, id) WHERE photoAssetId IS NOT NULL;
CREATE TABLE photos_picked_here (
  mealId TEXT NOT NULL, assetId TEXT NOT NULL, PRIMARY KEY (mealId, assetId)) WITHOUT ROWID;
CREATE TABLE carb_jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT, mealId TEXT NOT NULL, time INTEGER NOT NULL,
  mayWrite INTEGER NOT NULL, state TEXT NOT NULL DEFAULT 'waiting');
CREATE INDEX carb_jobs_by_meal ON carb_jobs (mealId);
CREATE TABLE removed_carbs (mealId TEXT PRIMARY KEY) WITHOUT ROWID;

INSERT INTO schema_versions VALUES ('sync', 1);
CREATE TABLE sync_versions (
  id TEXT PRIMARY KEY,
  updatedAt INTEGER NOT NULL,
  history TEXT NOT NULL,
  origin TEXT NOT NULL
) WITHOUT ROWID;
CREATE TABLE sync_conflicts (key INTEGER PRIMARY KEY AUTOINCREMENT, json TEXT NOT NULL);

INSERT INTO preferences VALUES ('onboardingDone', 'true'), ('glucoseUnit', '"mmol/L"');
INSERT INTO health_records VALUES (1, 'glucose', 1705924800000, 1705924800000, 117, NULL, 'Sensor');
INSERT INTO health_carbs VALUES (1, 'lunch', 1705924800000, 45);
INSERT INTO library_photos VALUES ('7', 1705924860000, 'data:image/jpeg;base64,AA==');
INSERT INTO meals VALUES
  ('lunch', 1705924800000, '1', '7', 1705924860000, 'Lentil soup', 45, '1', 1705925100000, 1705926000000, 0, 'synced'),
  ('tea', 1705939200000, NULL, NULL, NULL, '', NULL, NULL, 1705939300000, 1705939400000, 1, 'synced');
INSERT INTO removed_carbs VALUES ('tea');
INSERT INTO sync_conflicts VALUES (1, '{"id":"lunch","note":"Soup and bread","syncState":"conflict"}');
