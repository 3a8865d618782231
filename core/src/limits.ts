export const LIMITS = {
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 64_000_000,
  unitPhotos: 15,
  ticketPhotos: 5,
  nameLength: 80,
  messageLength: 2000,
  reviewLength: 500,
  reasonLength: 500,
  longTextLength: 4000,
  jsonBytes: 100 * 1024,
  frameBytes: 16 * 1024,
  pageSize: 20,
  largestPageSize: 100,
  /** One million riyals, in halalas. */
  largestAmount: 100_000_000,
} as const;
