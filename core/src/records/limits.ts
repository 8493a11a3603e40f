export const MAX_PATIENT_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 80;
export const MAX_NOTES_LENGTH = 10_000;

export const MIN_WEIGHT_KG = 0.5;
export const MAX_WEIGHT_KG = 100;
export const MAX_AGE_YEARS = 30;

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const MIN_GAIN = 1;
export const MAX_GAIN = 40;

/** Range and default of the capture length setting. */
export const MIN_RECORDING_SEC = 5;
export const MAX_RECORDING_SEC = 30;
export const DEFAULT_RECORDING_SEC = 15;

/** Audio accepted for analysis. The maximum duration also applies to imports. */
export const MIN_ANALYSIS_SEC = 5;
export const MAX_AUDIO_SEC = 120;
export const MIN_SAMPLE_RATE_HZ = 2_000;
export const MAX_SAMPLE_RATE_HZ = 96_000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

export const MAX_LEVINE_GRADE = 6;

/** Per visit. */
export const MAX_RECORDING_COUNT = 200;
