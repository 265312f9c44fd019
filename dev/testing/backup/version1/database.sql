-- A version 1 database. Its active places are those of payload.json.
PRAGMA user_version = 1;

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  jsonValue TEXT NOT NULL
) STRICT;
INSERT INTO settings VALUES ('safetyAcknowledged', 'true');
INSERT INTO settings VALUES ('selectedState', '"OH"');
INSERT INTO settings VALUES ('recentStates', '["OH","TX"]');
INSERT INTO settings VALUES ('uid', '"test-uid"');
INSERT INTO settings VALUES ('email', '"driver@doormark.test"');
INSERT INTO settings VALUES ('backupEnabled', 'true');
INSERT INTO settings VALUES ('dataRevision', '9');
INSERT INTO settings VALUES ('installationId', '"Vb2nM8cX5zL1kJ7hG4fDs"');
INSERT INTO settings VALUES ('lastConfirmedBackupAt', '"2027-01-07T12:02:00.123456Z"');
INSERT INTO settings VALUES ('lastBackup', '{"snapshotId":"6f1c2f0e-5b1d-4c53-9d1a-3f6a1f0b7c42","dataRevision":9,"acknowledgedAt":"2027-01-07T12:02:01.000Z"}');

CREATE TABLE savedPlaces (
  id TEXT PRIMARY KEY,
  customName TEXT NOT NULL,
  addressLine TEXT NOT NULL,
  unitNumber TEXT,
  city TEXT NOT NULL,
  stateCode TEXT NOT NULL,
  postcode TEXT,
  addressLat REAL NOT NULL CHECK (addressLat BETWEEN -90 AND 90),
  addressLon REAL NOT NULL CHECK (addressLon BETWEEN -180 AND 180),
  providerRef TEXT,
  favorite INTEGER NOT NULL CHECK (favorite IN (0, 1)),
  lastVisitedAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  vectorX REAL NOT NULL,
  vectorY REAL NOT NULL,
  vectorZ REAL NOT NULL,
  nameSortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  entranceFilterText TEXT NOT NULL DEFAULT '',
  noteFilterText TEXT NOT NULL DEFAULT ''
) STRICT;
INSERT INTO savedPlaces VALUES ('Kq3xV9mT2bL8nR5wYc7_d', 'José’s Café ☕', '100 E Main St', 'Suite 4', 'Columbus', 'OH', '43215', 39.95661, -82.99672, 'OH:43215:100:EMAINST', 1, '2026-12-20T16:45:10.250Z', '2026-11-02T14:00:00.000Z', '2026-11-03T09:30:00.000Z', NULL, 0.09346018453738936, -0.76081205048677, 0.6422073012200605, 'joses cafe ☕', ' Joses Cafe ☕ 100 E East Main St Street Saint Ste Suite 4 Columbus Oh 43215 ', 'Loading Dock', 'Ring Bell Twice Ask For 李 At Receiving 🚚');
INSERT INTO savedPlaces VALUES ('Zp6hD1sF4gJ0kN-uEa9Bv', 'Pump station', '7 County Road 12', NULL, 'Marfa', 'TX', NULL, 30.309412345678, -104.020612345678, NULL, 0, NULL, '2026-12-01T18:00:00.000Z', '2026-12-01T18:00:00.000Z', NULL, -0.2091555749815581, -0.8375933912874043, 0.504669452538787, 'pump station', ' Pump Station 7 County Rd Road 12 Marfa Tx ', '', '');
INSERT INTO savedPlaces VALUES ('Hy7tR4eW1qA9sD6fG3jKl', 'Riverside Medical Supply', '100 E Main St', NULL, 'Columbus', 'OH', '43215', 39.9563, -82.9969, 'OH:43215:100:EASTMAINSTREET', 0, NULL, '2026-01-05T14:00:00.000Z', '2026-01-05T14:00:00.000Z', '2027-01-02T08:00:00.000Z', 0.09345821801707642, -0.7608157928389703, 0.6422031538788031, 'riverside medical supply', ' Riverside Medical Supply 100 E East Main St Street Saint Columbus Oh 43215 ', '', 'Closed On Mondays');
CREATE INDEX savedPlacesByName ON savedPlaces (
  nameSortKey, id, deletedAt, favorite,
  searchText || entranceFilterText || ' ' || noteFilterText
) WHERE deletedAt IS NULL;
CREATE INDEX savedPlacesByVisit ON savedPlaces (
  lastVisitedAt DESC, id, deletedAt, favorite,
  searchText || entranceFilterText || ' ' || noteFilterText,
  vectorX, vectorY, vectorZ
) WHERE deletedAt IS NULL;
CREATE INDEX savedPlacesByStateAndVisit
  ON savedPlaces (stateCode, lastVisitedAt DESC, id, searchText)
  WHERE deletedAt IS NULL;
CREATE INDEX savedPlacesByProviderRef ON savedPlaces (providerRef);
CREATE INDEX savedPlacesByDeletion ON savedPlaces (deletedAt)
  WHERE deletedAt IS NOT NULL;

CREATE TABLE personalEntrances (
  placeId TEXT PRIMARY KEY REFERENCES savedPlaces (id) ON DELETE CASCADE,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180),
  label TEXT,
  updatedAt TEXT NOT NULL,
  CHECK ((lat IS NULL) = (lon IS NULL))
) STRICT;
INSERT INTO personalEntrances VALUES ('Kq3xV9mT2bL8nR5wYc7_d', 39.95683, -82.99645, 'Loading dock', '2026-11-02T14:05:00.000Z');
INSERT INTO personalEntrances VALUES ('Zp6hD1sF4gJ0kN-uEa9Bv', NULL, NULL, NULL, '2026-12-02T10:00:00.000Z');

CREATE TABLE privateNotes (
  placeId TEXT PRIMARY KEY REFERENCES savedPlaces (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
INSERT INTO privateNotes VALUES ('Kq3xV9mT2bL8nR5wYc7_d', 'Ring bell twice.
Ask for 李 at "Receiving" 🚚', '2026-11-04T11:00:00.000Z');
INSERT INTO privateNotes VALUES ('Zp6hD1sF4gJ0kN-uEa9Bv', '', '2026-12-02T10:01:00.000Z');
INSERT INTO privateNotes VALUES ('Hy7tR4eW1qA9sD6fG3jKl', 'Closed on Mondays.', '2026-01-05T14:00:00.000Z');

CREATE TABLE noteDrafts (
  draftKey TEXT PRIMARY KEY,
  placeId TEXT REFERENCES savedPlaces (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
INSERT INTO noteDrafts VALUES ('Kq3xV9mT2bL8nR5wYc7_d', 'Kq3xV9mT2bL8nR5wYc7_d', 'Unsaved draft', '2027-01-07T13:00:00.000Z');
CREATE INDEX noteDraftsByPlace ON noteDrafts (placeId);

CREATE TABLE communityPinCache (
  placeKey TEXT PRIMARY KEY,
  communityPinId TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  label TEXT,
  confirmations INTEGER NOT NULL,
  cachedAt TEXT NOT NULL
) STRICT;
INSERT INTO communityPinCache VALUES ('OH:43215:100:EASTMAINSTREET', 'pin-1', 39.9564, -82.9964, 'East lobby', 7, '2026-01-06T14:15:00.000Z');

CREATE TABLE contributions (
  id TEXT PRIMARY KEY,
  uid TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('new', 'correction', 'confirmation')),
  placeKey TEXT NOT NULL,
  addressText TEXT NOT NULL,
  targetPinId TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  label TEXT,
  state TEXT NOT NULL
    CHECK (state IN ('pending_local', 'sent', 'accepted', 'rejected')),
  createdAt TEXT NOT NULL,
  error TEXT,
  errorCode TEXT,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt TEXT
) STRICT;
INSERT INTO contributions VALUES ('contribution-1', 'test-uid', 'correction', 'OH:43215:100:EASTMAINSTREET', '100 E Main St, Columbus, OH', 'pin-1', 39.9566, -82.9967, 'Dock on the alley', 'pending_local', '2026-01-07T15:00:00.000Z', NULL, NULL, 0, NULL);
CREATE INDEX contributionsByAccount ON contributions (uid, placeKey);

CREATE TABLE pinRoles (
  communityPinId TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('author', 'confirmer'))
) STRICT;
INSERT INTO pinRoles VALUES ('pin-1', 'confirmer');
