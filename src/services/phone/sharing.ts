import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "../services";

let hasSharedSinceLaunch = false;

/** Deletes only the files of earlier launches: a receiver can read a file after a share resolves. */
function prepareExportDirectory(): Directory {
  const exportDirectory = new Directory(Paths.cache, "exports");
  if (!hasSharedSinceLaunch && exportDirectory.exists) exportDirectory.delete();
  hasSharedSinceLaunch = true;
  exportDirectory.create({ idempotent: true });
  return exportDirectory;
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(prepareExportDirectory(), name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
