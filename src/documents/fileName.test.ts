import { buildFileName } from "./fileName";

it.each([
  ["Apt 4/B", "Quote Apt 4 B.pdf"],
  ["../..\\x", "Quote .. .. x.pdf"],
  ['#2: "50%"?', "Quote 2 50.pdf"],
  ["Peñón", "Quote Peñón.pdf"],
])("makes the nickname %s safe", (nickname, expected) => {
  expect(buildFileName(["Quote", nickname], "pdf")).toBe(expected);
});
