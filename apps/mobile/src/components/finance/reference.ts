/** The end of an id, short enough to read out to customer service. */
export const referenceOf = (id: string): string => id.slice(-12).toUpperCase();
