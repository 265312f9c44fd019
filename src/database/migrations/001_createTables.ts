export const CREATE_TABLES_STATEMENTS = [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    jsonValue TEXT NOT NULL
  ) STRICT`,

  // The columns after deletedAt are derived. They let a list sort and filter in
  // one scan, with the accent folding and trigonometry that SQLite lacks.
  `CREATE TABLE savedPlaces (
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
  ) STRICT`,
  // The list indexes cover the filter columns, which halves the time of a full scan.
  `CREATE INDEX savedPlacesByName ON savedPlaces (
    nameSortKey, id, deletedAt, favorite,
    searchText || entranceFilterText || ' ' || noteFilterText
  ) WHERE deletedAt IS NULL`,
  `CREATE INDEX savedPlacesByVisit ON savedPlaces (
    lastVisitedAt DESC, id, deletedAt, favorite,
    searchText || entranceFilterText || ' ' || noteFilterText,
    vectorX, vectorY, vectorZ
  ) WHERE deletedAt IS NULL`,
  `CREATE INDEX savedPlacesByStateAndVisit
    ON savedPlaces (stateCode, lastVisitedAt DESC, id, searchText)
    WHERE deletedAt IS NULL`,
  'CREATE INDEX savedPlacesByProviderRef ON savedPlaces (providerRef)',
  `CREATE INDEX savedPlacesByDeletion ON savedPlaces (deletedAt)
    WHERE deletedAt IS NOT NULL`,

  `CREATE TABLE personalEntrances (
    placeId TEXT PRIMARY KEY REFERENCES savedPlaces (id) ON DELETE CASCADE,
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lon REAL CHECK (lon BETWEEN -180 AND 180),
    label TEXT,
    updatedAt TEXT NOT NULL,
    CHECK ((lat IS NULL) = (lon IS NULL))
  ) STRICT`,

  `CREATE TABLE privateNotes (
    placeId TEXT PRIMARY KEY REFERENCES savedPlaces (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  // placeId is null while the draft's place is not saved.
  `CREATE TABLE noteDrafts (
    draftKey TEXT PRIMARY KEY,
    placeId TEXT REFERENCES savedPlaces (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX noteDraftsByPlace ON noteDrafts (placeId)',

  `CREATE TABLE communityPinCache (
    placeKey TEXT PRIMARY KEY,
    communityPinId TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    label TEXT,
    confirmations INTEGER NOT NULL,
    cachedAt TEXT NOT NULL
  ) STRICT`,

  // addressText names the address in lists when its place is not saved.
  `CREATE TABLE contributions (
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
  ) STRICT`,
  'CREATE INDEX contributionsByAccount ON contributions (uid, placeKey)',

  // Apart from contributions, which the user can delete.
  `CREATE TABLE pinRoles (
    communityPinId TEXT PRIMARY KEY,
    role TEXT NOT NULL CHECK (role IN ('author', 'confirmer'))
  ) STRICT`,
];
