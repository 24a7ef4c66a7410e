/** Rises with each release that changes the content. */
export const CONTENT_VERSION = 2;

/** The date of this version. It stands in for the build time, which would make builds differ. */
export const CONTENT_DATE = '2027-01-09T00:00:00.000Z';
