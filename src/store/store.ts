import { configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector, useStore } from "react-redux";

import { clientSearchSlice } from "./clientSearchSlice";
import { jobFiltersSlice } from "./jobFiltersSlice";
import { quoteDraftSlice, type QuoteDraft } from "./quoteDraftSlice";

export function createAppStore(quoteDraft: QuoteDraft) {
  return configureStore({
    reducer: {
      quoteDraft: quoteDraftSlice.reducer,
      jobFilters: jobFiltersSlice.reducer,
      clientSearch: clientSearchSlice.reducer,
    },
    preloadedState: { quoteDraft },
  });
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore["getState"]>>();
