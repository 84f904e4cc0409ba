const MEGABYTE = 1024 * 1024;

/** The newest bank file format that this code reads. */
export const BANK_FORMAT = 1;

export const BANK_LIMITS = {
  fileBytes: 30 * MEGABYTE,
  imageBytes: MEGABYTE,
  questions: 10_000,
  textLength: 4_000,
  // An attempt keeps its question ids in one row, and Android reads no row over 2 MB.
  idLength: 100,
  minOptions: 2,
  maxOptions: 6,
} as const;
