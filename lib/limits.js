/** Lengths count UTF-16 code units, as `String.prototype.length` does. */
export const MAX_TEXT_LENGTH = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_UNIT_LENGTH = 32;
export const MAX_PHONE_LENGTH = 32;

export const MAX_DOSE = 100_000_000;
export const MAX_SCORE = 10;
export const MAX_GRADE = 4;
export const MIN_TEMPERATURE_C = 34;
export const MAX_TEMPERATURE_C = 43;

export const MAX_BACKDATE_DAYS = 90;
