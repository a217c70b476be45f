/** The API's limits, in characters. */
export const MAX_CUSTOMER_LABEL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
