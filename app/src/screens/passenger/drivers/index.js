export { DriverScreen } from './DriverScreen';
export { FavouritesScreen } from './FavouritesScreen';
