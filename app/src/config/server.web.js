/** The server that served this page. */
export const SERVER_URL = window.location.origin;
