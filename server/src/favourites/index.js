export { addFavourite, removeFavourite } from './favourites.js';
export { registerFavourites } from './routes.js';
