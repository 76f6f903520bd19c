/** Wraps a user's text in Unicode isolates, so that right-to-left text does not reorder the line around it. */
export const isolateText = (text: string) => `\u200E\u2068${text}\u2069`;
