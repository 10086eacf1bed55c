import { createNicknameKey, createSearchKey } from "./textKeys";

it.each([
  ["MÜLLER", "müller"],
  ["Mu\u0308ller", "müller"],
  ["  Maple \u00a0 St ", "maple st"],
  ["Baker’s", "baker's"],
])("gives %s the nickname key %s", (nickname, expected) => {
  expect(createNicknameKey(nickname)).toBe(expected);
});

it("removes accents from a search key", () => {
  expect(createSearchKey("Peñón Café")).toBe("penon cafe");
});
