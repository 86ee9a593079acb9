/** The backend serves the browser build, and MapLibre needs no token. */
export const environment = { apiUrl: window.location.origin, mapboxToken: '' };
