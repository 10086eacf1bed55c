import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { DocumentPicker } from "../services";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({
      // Android providers report .json files under several MIME types.
      type: "*/*",
      // Android reads the original in place, so an oversized file is refused without being copied.
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, byteCount: asset.size || new File(asset.uri).size };
  },

  readText: (uri) => new File(uri).text(),

  releaseDocument(uri) {
    // On Android uri is the user's original.
    if (Platform.OS !== "ios") return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
