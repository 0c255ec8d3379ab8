-- A database in format 2, with an ended walk of two days and one that is recording. Never edit it.
CREATE TABLE walks (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'ended')),
    started_at INTEGER NOT NULL,
    started_local TEXT NOT NULL,
    ended_at INTEGER,
    updated_at INTEGER NOT NULL,
    distance_m REAL NOT NULL DEFAULT 0,
    active_ms INTEGER NOT NULL DEFAULT 0 CHECK (active_ms >= 0),
    edition TEXT NOT NULL,
    memo TEXT NOT NULL DEFAULT ''
  , is_held INTEGER NOT NULL DEFAULT 0);
CREATE UNIQUE INDEX one_open_walk ON walks ((1)) WHERE state <> 'ended';
CREATE INDEX walks_by_day ON walks (started_local);
CREATE TABLE points (
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat_e7 INTEGER NOT NULL,
    lon_e7 INTEGER NOT NULL,
    accuracy_m REAL NOT NULL,
    accepted INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    dong TEXT,
    PRIMARY KEY (walk, t)
  ) WITHOUT ROWID;
CREATE TABLE pauses (
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    from_at INTEGER NOT NULL,
    to_at INTEGER
  );
CREATE INDEX pauses_by_walk ON pauses (walk);
CREATE TABLE walk_dongs (
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    dong TEXT NOT NULL,
    first_at INTEGER NOT NULL,
    PRIMARY KEY (walk, dong)
  ) WITHOUT ROWID;
CREATE INDEX walks_by_dong ON walk_dongs (dong, walk);
CREATE TABLE visits (
    dong TEXT PRIMARY KEY,
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    first_at INTEGER NOT NULL,
    announced INTEGER NOT NULL
  , is_sure INTEGER NOT NULL DEFAULT 1) WITHOUT ROWID;
CREATE INDEX visits_by_walk ON visits (walk, first_at);
CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
CREATE INDEX photos_by_walk ON photos (walk);
CREATE TABLE badges (
    id TEXT PRIMARY KEY,
    earned_at INTEGER NOT NULL
  ) WITHOUT ROWID;
CREATE TABLE settings (name TEXT PRIMARY KEY, value NOT NULL) WITHOUT ROWID;
CREATE TABLE checkpoints (
    walk INTEGER PRIMARY KEY REFERENCES walks ON DELETE CASCADE,
    json TEXT NOT NULL
  );
CREATE INDEX walks_by_time ON walks (started_at, id);
CREATE TABLE walk_days (
    walk INTEGER NOT NULL REFERENCES walks ON DELETE CASCADE,
    day TEXT NOT NULL,
    distance_m REAL NOT NULL,
    active_sec INTEGER NOT NULL,
    dongs TEXT NOT NULL,
    PRIMARY KEY (walk, day)
  ) WITHOUT ROWID;
CREATE INDEX days_by_date ON walk_days (day);
INSERT INTO walks VALUES (1, 'd28c725e-d58d-49b7-ba00-9ca260146811', 'ended', 1778634000000, '2026-05-13T10:00', 1778720410000, 1778720410000, 45.00201155120702, 30000, 'stand-in', '이틀 산책 🌸', 0);
INSERT INTO walks VALUES (2, '395ec6ac-5449-4ee0-9f49-0b59ff71b6ef', 'recording', 1778806800000, '2026-05-15T10:00', null, 1778806830000, 45.002011549949614, 30000, 'stand-in', '', 0);
INSERT INTO points VALUES (1, 1778634000000, 372750000, 1266897467, 5, 1, 0, '9000000001');
INSERT INTO points VALUES (1, 1778634010000, 372750000, 1266899163, 5, 1, 0, '9000000001');
INSERT INTO points VALUES (1, 1778634020000, 372750000, 1266900858, 5, 1, 0, '9000000002');
INSERT INTO points VALUES (1, 1778720400000, 372750000, 1266950000, 5, 1, 1, '9000000002');
INSERT INTO points VALUES (1, 1778720410000, 372750000, 1266951695, 5, 1, 1, '9000000002');
INSERT INTO points VALUES (2, 1778806800000, 372750000, 1267050000, 5, 1, 0, '9000000003');
INSERT INTO points VALUES (2, 1778806810000, 372750000, 1267051695, 5, 1, 0, '9000000003');
INSERT INTO points VALUES (2, 1778806820000, 372750000, 1267053391, 5, 1, 0, '9000000003');
INSERT INTO points VALUES (2, 1778806830000, 372750000, 1267055086, 5, 1, 0, '9000000003');
INSERT INTO pauses VALUES (1, 1778634020000, 1778720400000);
INSERT INTO walk_dongs VALUES (1, '9000000001', 1778634000000);
INSERT INTO walk_dongs VALUES (1, '9000000002', 1778634020000);
INSERT INTO walk_dongs VALUES (2, '9000000003', 1778806800000);
INSERT INTO visits VALUES ('9000000001', 1, 1778634000000, 0, 1);
INSERT INTO visits VALUES ('9000000002', 1, 1778634020000, 0, 1);
INSERT INTO visits VALUES ('9000000003', 2, 1778806800000, 0, 1);
INSERT INTO photos VALUES ('p1', 1, 'p1.jpg', 1778720410000);
INSERT INTO badges VALUES ('province:81', 1778720410000);
INSERT INTO settings VALUES ('edition', 'stand-in');
INSERT INTO checkpoints VALUES (2, '{"version":2,"edition":"stand-in","heardAt":1778806830000,"longestSilenceMs":30000,"timeline":{"now":1778806830000,"skewMs":0,"doubtMs":0},"intake":{"newestAt":1778806830000,"lastKept":{"t":1778806830000,"lon":126.7055086,"lat":37.275,"accuracyM":5},"offsetMs":0,"backdated":null},"track":{"trail":{"steps":[{"t":1778806800000,"lon":126.705,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false},{"t":1778806810000,"lon":126.7051695,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false},{"t":1778806820000,"lon":126.7053391,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false},{"t":1778806830000,"lon":126.7055086,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false}],"tip":{"t":1778806830000,"lon":126.7055086,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false},"beforeTip":{"t":1778806820000,"lon":126.7053391,"lat":37.275,"accuracyM":5,"dongCode":"9000000003","strideM":8,"roamM":20,"isJump":false},"witness":null,"noise":{"accuracyM":5,"wobbleM":0},"paceMps":0.985535378431657},"needsProof":false,"settledUntil":1778806799999,"lastSettled":null,"openedAt":1778806800000}}');
INSERT INTO walk_days VALUES (1, '2026-05-13', 30.004290437892287, 20, '["9000000001","9000000002"]');
INSERT INTO walk_days VALUES (1, '2026-05-14', 14.997721113314732, 10, '["9000000002"]');
PRAGMA user_version = 2;
