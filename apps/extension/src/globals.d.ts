/** The API's origin, which the build sets. */
declare const SERVER_ORIGIN: string;
