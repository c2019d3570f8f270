export const loadGoogleMap = null;
