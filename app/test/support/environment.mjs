import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { fiveQuotes } from '../../../server/test/support/fiveQuotes.js';
import * as people from '../../../server/test/support/people.js';
import { startServer } from '../../../server/test/support/server.js';
import * as uploads from '../../../server/test/support/uploads.js';
import { createLine } from './line.mjs';

/** Starts a server for each test file, outside jest's sandbox, and points the app at it. */
export default class extends PhoneEnvironment {
  zone = process.env.TZ ?? 'UTC';

  async setup() {
    await super.setup();
    this.server = await startServer({ paypal: true });
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.server.url;
    this.global.world = {
      server: this.server,
      people,
      uploads,
      fiveQuotes,
      line: createLine(),
      setDeviceZone: (zone) => void (process.env.TZ = zone),
    };
  }

  async teardown() {
    process.env.TZ = this.zone;
    await this.server.stop();
    await super.teardown();
  }
}
