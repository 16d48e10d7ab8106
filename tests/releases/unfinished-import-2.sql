-- An import that stopped after one of its two rows: version 2 of its note, and of the browser's health store.
-- Never edit this file: later formats add their own.
CREATE TABLE schema_versions (part TEXT PRIMARY KEY, version INTEGER NOT NULL);

INSERT INTO schema_versions VALUES ('preferences', 1);
CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);
INSERT INTO preferences VALUES
  ('unfinishedImports.v2', '"[{\"fingerprint\":\"d05db846b14c8241994cff1f8806e8e09dc578973af689e28a6b17b1e3a84f25\",\"dates\":{\"from\":1705924800000,\"to\":1705924860001},\"title\":\"strips.csv\",\"rowsWritten\":1,\"rowsNew\":2}]"'),
  ('unfinishedImportLines.v1', '"{\"d05db846b14c8241994cff1f8806e8e09dc578973af689e28a6b17b1e3a84f25\":[2,4]}"');

INSERT INTO schema_versions VALUES ('browser-health', 2);
CREATE TABLE health_records (
  id INTEGER PRIMARY KEY, type TEXT NOT NULL, start REAL NOT NULL, finish REAL NOT NULL,
  value REAL, workout_type TEXT, source TEXT NOT NULL, kind TEXT);
CREATE INDEX health_records_by_start ON health_records (type, start);
CREATE TABLE health_carbs (
  id INTEGER PRIMARY KEY AUTOINCREMENT, meal_id TEXT NOT NULL, time REAL NOT NULL, grams REAL NOT NULL);
CREATE INDEX health_carbs_by_meal ON health_carbs (meal_id);
INSERT INTO health_records VALUES (1, 'glucose', 1705924800000, 1705924800000, 100, NULL, 'Libre test strip', 'meter');
