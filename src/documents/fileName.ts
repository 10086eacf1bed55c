import { collapseWhitespace } from "../lib/textKeys";

// Path separators, characters that Windows reserves, URI delimiters and control characters.
const UNSAFE_CHARACTER = /[/\\:*?"<>|#%[\]{}^`\p{Cc}\u202a-\u202e]/gu;

/** Joins parts, which can hold user text, into one file name. */
export function buildFileName(parts: string[], extension: string): string {
  return `${collapseWhitespace(parts.join(" ").replace(UNSAFE_CHARACTER, " "))}.${extension}`;
}
