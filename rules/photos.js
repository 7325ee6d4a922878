export const PHOTO_LONG_EDGE = 1600;
export const MAX_PHOTO_BYTES = 1_500_000;
