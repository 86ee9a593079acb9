/** The browser build has one address, since the API owns the paths beside it. */
export const linking = undefined;
