import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Jobs: undefined;
  Clients: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewQuote: { isCalculator: boolean };
  EditJob: { jobId: string };
  JobDetail: { jobId: string; isNewCopy?: boolean };
  LogActuals: { jobId: string };
  ClientDetail: { clientId: string };
  RenameClient: { clientId: string };
  BusinessDefaults: { focusesBusinessName: boolean } | undefined;
  Crew: { startsWithNewMember: boolean } | undefined;
  /** keptNickname names the draft that the free limit stopped from being saved. */
  Upgrade: { keptNickname: string } | undefined;
  Legal: { document: "disclaimer" | "terms" | "privacy" };
  /** pickId makes a second pick of the same uri read the file again. */
  Restore:
    | { source: "file"; pickId: string; uri: string; byteCount: number }
    | { source: "undo"; snapshotId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
