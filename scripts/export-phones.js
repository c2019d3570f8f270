// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import { runExpo } from './expo.js';

const platforms = ['--platform', 'ios', '--platform', 'android'];
await runExpo(['export', ...platforms, '--no-bytecode', '--output-dir', 'dist-phones']);
