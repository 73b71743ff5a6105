export type Language = 'th' | 'en';

/** Both languages of a text stand together, so that neither can be forgotten. */
export type Wording = Record<Language, string>;

export type Area = Record<string, Wording>;
