import { sql } from 'kysely';

// Instants are milliseconds since 1970, days are "2027-07-10", and flags are 0 or 1, so that both
// databases take and return the same values. A type that ends in "?" may be null.
const TABLES = {
  users: {
    seq: 'sequence',
    id: 'text unique',
    role: 'text?',
    email: 'text? unique',
    emailProved: 'integer default 0',
    passwordHash: 'text?',
    phone: 'text?',
    displayName: 'text',
    kind: 'text',
    suspendedAt: 'bigint?',
    suspensionReason: 'text?',
    deletedAt: 'bigint?',
    createdAt: 'bigint',
  },
  userWords: { word: 'text in byte order', userSeq: 'bigint' },
  sessions: {
    tokenHash: 'text primary key',
    userId: 'text references users (id)',
    byCode: 'integer',
    createdAt: 'bigint',
  },
  signInCodes: {
    email: 'text primary key',
    codeHash: 'text',
    tries: 'integer',
    expiresAt: 'bigint',
  },
  // Has a row when the database belongs to the demo.
  demoMark: { marked: 'integer' },
  attempts: { key: 'text primary key', count: 'integer', expiresAt: 'bigint' },
  outbox: {
    id: 'text primary key',
    recipient: 'text',
    aboutUserId: 'text?',
    subject: 'text',
    text: 'text',
    html: 'text',
    tries: 'integer default 0',
    dueAt: 'bigint',
    expiresAt: 'bigint',
  },

  files: {
    id: 'text primary key',
    ownerId: 'text references users (id)',
    kind: 'text',
    contentType: 'text',
    createdAt: 'bigint',
  },
  fileContents: {
    fileId: 'text references files (id) on delete cascade',
    size: 'text',
    bytes: 'bytea',
  },
  driverProfiles: {
    userId: 'text primary key references users (id)',
    photoFileId: 'text?',
    notes: "text default ''",
    paypalId: 'text?',
    status: "text default 'draft'",
    statusReason: 'text?',
    statusBeforeSuspension: 'text?',
    waitingSince: 'bigint?',
    ratingSum: 'integer default 0',
    ratingCount: 'integer default 0',
    // How many professional passengers hold the driver as a favourite.
    recommendations: 'integer default 0',
    invitedBy: 'text?',
    inviteCode: 'text unique',
  },
  serviceAreas: {
    id: 'text primary key',
    driverId: 'text references users (id)',
    level: 'text',
    placeCode: 'text',
    name: 'text',
    // The codes of the region and province that the area is or lies in.
    region: 'text',
    province: 'text?',
  },
  vehicles: {
    id: 'text primary key',
    driverId: 'text references users (id)',
    make: 'text',
    model: 'text',
    seats: 'integer',
    luggage: 'integer',
    createdAt: 'bigint',
  },
  vehiclePhotos: {
    seq: 'sequence',
    fileId: 'text unique references files (id) on delete cascade',
    vehicleId: 'text references vehicles (id) on delete cascade',
  },
  documents: {
    id: 'text primary key',
    driverId: 'text references users (id)',
    vehicleId: 'text? references vehicles (id) on delete cascade',
    type: 'text',
    fileId: 'text unique references files (id) on delete cascade',
    expiresOn: 'text?',
    verified: 'integer default 0',
    createdAt: 'bigint',
  },
  favourites: {
    passengerId: 'text references users (id)',
    driverId: 'text references users (id)',
    createdAt: 'bigint',
  },

  requests: {
    seq: 'sequence',
    id: 'text unique',
    passengerId: 'text references users (id)',
    clientKey: 'text',
    type: 'text',
    fromPlaceId: 'text',
    fromName: 'text',
    fromDetail: 'text?',
    fromLat: 'double precision',
    fromLng: 'double precision',
    fromRegion: 'text?',
    fromProvince: 'text?',
    fromMunicipality: 'text?',
    toPlaceId: 'text?',
    toName: 'text?',
    toDetail: 'text?',
    toLat: 'double precision?',
    toLng: 'double precision?',
    durationHours: 'double precision?',
    passengers: 'integer',
    luggage: 'integer',
    childSeats: 'integer',
    departAt: 'bigint',
    departDay: 'text',
    note: 'text',
    travelNumber: 'text?',
    guestName: 'text?',
    guestPhone: 'text?',
    target: 'text',
    targetCode: 'text?',
    status: 'text',
    bookedQuoteId: 'text?',
    recipientCount: 'integer',
    // About how many recipient rows all earlier requests have. It decides their `batch`.
    recipientsBefore: 'bigint',
    seenCount: 'integer default 0',
    createdAt: 'bigint',
  },
  requestWords: { passengerSeq: 'bigint', word: 'text in byte order', requestSeq: 'bigint' },
  // The largest table by far, so its rows are a few small numbers with no foreign keys.
  recipients: {
    requestSeq: 'bigint',
    driverSeq: 'bigint',
    batch: 'integer',
    departAt: 'bigint',
    seenAt: 'bigint?',
  },
  quotes: {
    seq: 'sequence',
    id: 'text unique',
    requestId: 'text references requests (id)',
    // Copies of the request's own, for the indexes.
    requestSeq: 'bigint',
    passengerId: 'text',
    driverId: 'text references users (id)',
    vehicleId: 'text',
    vehicleMake: 'text',
    vehicleModel: 'text',
    vehicleSeats: 'integer',
    vehicleLuggage: 'integer',
    priceCents: 'integer',
    previousPriceCents: 'integer?',
    message: 'text',
    tollsIncluded: 'integer',
    waitingMinutes: 'integer',
    childSeats: 'integer',
    kmIncluded: 'integer?',
    status: 'text',
    version: 'integer default 1',
    // The version at which it was last sent. Any later one is an edit.
    sentVersion: 'integer default 1',
    paymentMode: 'text?',
    sentAt: 'bigint',
    acceptedAt: 'bigint?',
    confirmedAt: 'bigint?',
  },

  payments: {
    id: 'text primary key',
    quoteId: 'text unique references quotes (id)',
    amountCents: 'integer',
    status: 'text',
    providerRef: 'text?',
    problem: 'text?',
    processing: 'integer default 0',
    createdAt: 'bigint',
  },
  paypalOrders: {
    id: 'text primary key',
    paymentId: 'text references payments (id)',
    providerRef: 'text? unique',
    payee: 'text?',
    approvalUrl: 'text?',
    captureKey: 'text?',
    status: 'text',
    createdAt: 'bigint',
  },
  messages: {
    seq: 'sequence',
    id: 'text unique',
    clientKey: 'text',
    requestId: 'text references requests (id)',
    driverId: 'text',
    senderId: 'text',
    recipientId: 'text',
    text: 'text',
    sentAt: 'bigint',
    readAt: 'bigint?',
  },
  reviews: {
    seq: 'sequence',
    id: 'text unique',
    quoteId: 'text unique references quotes (id)',
    passengerId: 'text references users (id)',
    driverId: 'text references users (id)',
    stars: 'integer',
    text: 'text',
    createdAt: 'bigint',
  },
};

const COMPOUND_KEYS = {
  userWords: ['word', 'userSeq'],
  requestWords: ['passengerSeq', 'word', 'requestSeq'],
  fileContents: ['fileId', 'size'],
  favourites: ['passengerId', 'driverId'],
  recipients: ['requestSeq', 'driverSeq'],
};

/** SQLite keeps these small rows inside their primary key, which saves a lookup. */
const KEY_ORDERED = [
  'userWords',
  'requestWords',
  'sessions',
  'attempts',
  'favourites',
  'recipients',
];

const INDEXES = [
  ['userWords', ['userSeq', 'word']],
  ['sessions', ['userId']],
  ['outbox', ['dueAt']],
  ['files', ['ownerId']],
  ['driverProfiles', ['waitingSince', 'userId'], { where: '"waitingSince" is not null' }],
  ['serviceAreas', ['driverId']],
  ['serviceAreas', ['placeCode', 'driverId']],
  ['serviceAreas', ['region', 'driverId']],
  ['serviceAreas', ['province', 'driverId']],
  ['vehicles', ['driverId', 'seats', 'luggage']],
  ['vehiclePhotos', ['vehicleId', 'seq', 'fileId']],
  ['documents', ['driverId', 'type', 'vehicleId', 'verified', 'expiresOn']],
  ['documents', ['vehicleId']],
  ['favourites', ['driverId']],
  ['requests', ['passengerId', 'clientKey'], { unique: true }],
  ['requests', ['passengerId', 'seq']],
  ['requests', ['passengerId', 'departAt', 'seq']],
  ['requests', ['status', 'departAt']],
  ['requestWords', ['requestSeq', 'word']],
  ['recipients', ['batch', 'driverSeq', 'requestSeq']],
  ['recipients', ['batch', 'driverSeq', 'departAt']],
  ['quotes', ['requestId', 'driverId'], { unique: true }],
  ['quotes', ['requestId'], { unique: true, where: "status = 'booked'" }],
  ['quotes', ['driverId', 'status', 'requestSeq']],
  ['quotes', ['passengerId', 'driverId', 'requestSeq']],
  ['paypalOrders', ['paymentId']],
  ['paypalOrders', ['status']],
  ['messages', ['senderId', 'clientKey'], { unique: true }],
  ['messages', ['requestId', 'driverId', 'seq']],
  ['messages', ['recipientId', 'requestId', 'driverId'], { where: '"readAt" is null' }],
  ['reviews', ['driverId', 'seq', 'stars']],
  ['reviews', ['passengerId']],
];

export async function up(db, { postgres }) {
  for (const [name, columns] of Object.entries(TABLES)) {
    let table = db.schema.createTable(name);
    for (const [column, type] of Object.entries(columns)) {
      table = table.addColumn(column, sql.raw(columnType(type, postgres)));
    }
    if (COMPOUND_KEYS[name]) {
      table = table.addPrimaryKeyConstraint(`${name}_key`, COMPOUND_KEYS[name]);
    }
    if (!postgres && KEY_ORDERED.includes(name)) table = table.modifyEnd(sql`without rowid`);
    await table.execute();
  }

  for (const [table, columns, { unique, where } = {}] of INDEXES) {
    let index = db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw(where));
    await index.execute();
  }

  if (postgres) {
    // Socket.IO's adapter passes events of over 8,000 bytes through this table.
    await sql`create unlogged table socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
}

function columnType(type, postgres) {
  if (type === 'sequence') return postgres ? 'bigserial primary key' : 'integer primary key';
  if (type === 'text in byte order') return `text ${postgres ? 'collate "C"' : ''} not null`;
  const declared = type.includes('?') ? type.replace('?', '') : `${type} not null`;
  return postgres ? declared : declared.replace('bytea', 'blob');
}
