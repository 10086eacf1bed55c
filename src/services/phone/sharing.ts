import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "../services";

/** Long enough for the share sheet to cover the button that opened it. */
const SHEET_PRESENTATION_MS = 1000;

/** Call once per launch: the first shareFile deletes all earlier exports. */
export function createSharing(): Sharing {
  let hasSharedSinceLaunch = false;

  function prepareExportDirectory(): Directory {
    const exportDirectory = new Directory(Paths.cache, "exports");
    // The files of this launch stay, because a receiver can read one after its share resolves.
    if (!hasSharedSinceLaunch && exportDirectory.exists) exportDirectory.delete();
    hasSharedSinceLaunch = true;
    exportDirectory.create({ idempotent: true });
    return exportDirectory;
  }

  return {
    async shareText(message) {
      // On iOS, Share.share does not settle when the user picks an app and then cancels inside it.
      await Promise.race([
        Share.share({ message }),
        new Promise((resolve) => setTimeout(resolve, SHEET_PRESENTATION_MS)),
      ]);
    },

    async shareFile({ name, mimeType, content, encoding }) {
      const file = new File(prepareExportDirectory(), name);
      file.create({ overwrite: true });
      file.write(content, { encoding });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
