import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { documentPicker } from "./documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const pickedFile = new File(Paths.cache, "picked.json");

function stubPickedAsset({ size }) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri, size }] });
}

beforeEach(() => pickedFile.write("12345"));

it("offers every file type, and asks for a copy on iOS only", async () => {
  stubPickedAsset({ size: 5 });

  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: "*/*",
    copyToCacheDirectory: Platform.select({ ios: true, android: false }),
  });
});

it("resolves to null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it("resolves to the uri and size that the picker reports", async () => {
  stubPickedAsset({ size: 2048 });

  expect(await documentPicker.pickDocument()).toEqual({
    uri: "file:///mock/cache/picked.json",
    byteCount: 2048,
  });
});

it.each([null, 0])("measures the file when the picker reports size %p", async (size) => {
  stubPickedAsset({ size });

  expect(await documentPicker.pickDocument()).toMatchObject({ byteCount: 5 });
});

it("reads the text of the picked file", async () => {
  expect(await documentPicker.readText(pickedFile.uri)).toBe("12345");
});

it("ignores a second release of one document", () => {
  documentPicker.releaseDocument(pickedFile.uri);

  expect(() => documentPicker.releaseDocument(pickedFile.uri)).not.toThrow();
});

if (Platform.OS === "ios") {
  it("deletes the app's copy on release", () => {
    documentPicker.releaseDocument(pickedFile.uri);

    expect(pickedFile.exists).toBe(false);
  });
} else {
  it("keeps the user's original on release", () => {
    documentPicker.releaseDocument(pickedFile.uri);

    expect(pickedFile.exists).toBe(true);
  });
}
