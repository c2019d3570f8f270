import * as firstScreens from '../screens/first';
import { laterScreen } from '../screens/later';

const screens = { ...firstScreens };

/** The component for a route's `screen`, the same one each time. */
export const screenNamed = (name) => (screens[name] ??= laterScreen(name));
