export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

/** Returns the key by which nicknames are unique. SQLite's NOCASE folds ASCII only. */
export function createNicknameKey(nickname: string): string {
  return collapseWhitespace(nickname.normalize("NFKC")).replace(/[‘’]/g, "'").toLowerCase();
}

/** Returns the nickname key of text with its accents removed. */
export function createSearchKey(text: string): string {
  return createNicknameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}
