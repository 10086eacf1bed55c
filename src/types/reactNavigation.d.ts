import type { StackParamList } from "./navigation";

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
