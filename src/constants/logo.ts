/** A four-pointed star of radius 10 around the origin. */
export const SPARKLE_PATH = "M0-10Q1.7-1.7 10 0Q1.7 1.7 0 10Q-1.7 1.7-10 0Q-1.7-1.7 0-10Z";

/** A price tag with a hole and a sparkle cut out, in a 100 × 100 box. Fill it with evenodd. */
export const LOGO_PATH = [
  "M49 23.5H71.5Q76.5 23.5 76.5 28.5V50.5Q76.5 52.7 75 54.2L47 82.5Q43.7 85.7 40.4 82.5L17.5 59.6Q14.3 56.3 17.5 53L45.3 25Q46.8 23.5 49 23.5Z",
  "M59.5 36.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z",
  "M44.5 39.5Q47.2 52.8 60.5 55.5Q47.2 58.2 44.5 71.5Q41.8 58.2 28.5 55.5Q41.8 52.8 44.5 39.5Z",
].join("");
