import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { createSharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BACKUP = {
  name: "Backup 2027-01-26.json",
  mimeType: "application/json",
  content: "{}",
  encoding: "utf8",
};

function readLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]).text();
}

function listExportNames() {
  return new Directory(Paths.cache, "exports").list().map((file) => file.name);
}

describe("shareFile", () => {
  it("shares a cache file with the given name and mimeType", async () => {
    await createSharing().shareFile(BACKUP);

    expect(shareAsync).toHaveBeenCalledWith("file:///mock/cache/exports/Backup%202027-01-26.json", {
      mimeType: "application/json",
    });
  });

  it("decodes base64 content", async () => {
    await createSharing().shareFile({ ...BACKUP, content: "JVBERi0=", encoding: "base64" });

    expect(await readLastSharedFile()).toBe("%PDF-");
  });

  it("shares the newer content of two exports on one day", async () => {
    const sharing = createSharing();
    await sharing.shareFile({ ...BACKUP, content: "first export" });

    await sharing.shareFile({ ...BACKUP, content: "second" });

    expect(await readLastSharedFile()).toBe("second");
  });

  it("keeps the exports of the current launch", async () => {
    const sharing = createSharing();
    await sharing.shareFile({ ...BACKUP, name: "first.json" });

    await sharing.shareFile({ ...BACKUP, name: "second.json" });

    expect(listExportNames()).toEqual(["first.json", "second.json"]);
  });

  it("deletes the exports of an earlier launch", async () => {
    await createSharing().shareFile({ ...BACKUP, name: "first.json" });

    await createSharing().shareFile({ ...BACKUP, name: "second.json" });

    expect(listExportNames()).toEqual(["second.json"]);
  });
});

describe("shareText", () => {
  it("passes message to the share sheet", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

    await createSharing().shareText("Your quote: $150");

    expect(Share.share).toHaveBeenCalledWith({ message: "Your quote: $150" });
  });

  it("resolves after 1 second when the share sheet reports no result", async () => {
    jest.spyOn(Share, "share").mockReturnValue(new Promise(() => {}));
    const onResolved = jest.fn();
    createSharing().shareText("Your quote: $150").then(onResolved);

    await jest.advanceTimersByTimeAsync(1000);

    expect(onResolved).toHaveBeenCalledTimes(1);
  });

  it("rejects when the share sheet cannot open", async () => {
    jest.spyOn(Share, "share").mockRejectedValue(new Error("Failed to open share dialog"));

    await expect(createSharing().shareText("Your quote: $150")).rejects.toThrow("Failed to open");
  });
});
