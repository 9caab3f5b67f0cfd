export const MAX_CLUTCH_SIZE = 2000;
export const MAX_TEMPERATURE_C = 45;
export const MAX_NAME_PREFIX_LENGTH = 20;
export const MAX_TEXT_LENGTH = 100;
export const MAX_NOTE_LENGTH = 5000;
