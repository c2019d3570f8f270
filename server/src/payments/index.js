export { sendPage } from './page.js';
