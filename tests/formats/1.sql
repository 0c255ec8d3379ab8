-- A database in format 1, with an ended and a paused walk. Never edit it.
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
    checkpoint TEXT,
    memo TEXT NOT NULL DEFAULT ''
  );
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
  ) WITHOUT ROWID;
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
INSERT INTO walks VALUES (1, '1b454dae-9dd4-43ce-9c80-1128a7f4a7a4', 'ended', 1778634000000, '2026-05-13T10:00', 1778634040000, 1778634060000, 30.004290437892287, 40000, 'stand-in', null, '첫 산책 🌸');
INSERT INTO walks VALUES (2, '8464cd96-7d22-4261-b5d2-75ef7059e115', 'paused', 1778720400000, '2026-05-14T10:00', null, 1778720410000, 14.997721112057322, 10000, 'stand-in', '{"key":2,"id":"8464cd96-7d22-4261-b5d2-75ef7059e115","state":"paused","activeMs":10000,"aliveAt":1778720410000,"heardAt":1778720410000,"longestSilenceMs":10000,"interrupted":false,"rules":{"notBefore":null,"newestAccurateT":1778720410000,"anchor":null,"tooFastInARow":0,"lastAccepted":null,"segment":0,"probation":null,"dongs":["9000000003"],"acceptedCount":2,"distanceM":14.997721112057322}}', '');
INSERT INTO points VALUES (1, 1778634000000, 372750000, 1266897467, 5, 1, 0, '9000000001');
INSERT INTO points VALUES (1, 1778634010000, 372750000, 1266899163, 5, 1, 0, '9000000001');
INSERT INTO points VALUES (1, 1778634020000, 372750000, 1266900858, 5, 1, 0, '9000000002');
INSERT INTO points VALUES (1, 1778634040000, 372750000, 1266850000, 80, 0, 0, null);
INSERT INTO points VALUES (2, 1778720400000, 372750000, 1267050000, 5, 1, 0, '9000000003');
INSERT INTO points VALUES (2, 1778720410000, 372750000, 1267051695, 5, 1, 0, '9000000003');
INSERT INTO pauses VALUES (2, 1778720410000, null);
INSERT INTO walk_dongs VALUES (1, '9000000001', 1778634000000);
INSERT INTO walk_dongs VALUES (1, '9000000002', 1778634020000);
INSERT INTO walk_dongs VALUES (2, '9000000003', 1778720400000);
INSERT INTO visits VALUES ('9000000001', 1, 1778634000000, 0);
INSERT INTO visits VALUES ('9000000002', 1, 1778634020000, 0);
INSERT INTO visits VALUES ('9000000003', 2, 1778720400000, 0);
INSERT INTO photos VALUES ('p1', 1, 'p1.jpg', 1778634060000);
INSERT INTO badges VALUES ('province:81', 1778634040000);
INSERT INTO settings VALUES ('edition', 'stand-in');
PRAGMA user_version = 1;
