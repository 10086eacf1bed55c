import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { NO_JOB_FILTERS, type JobFilters } from "@/domain/job";

export const jobFiltersSlice = createSlice({
  name: "jobFilters",
  initialState: NO_JOB_FILTERS,
  reducers: {
    changeFilters: (filters, action: PayloadAction<Partial<JobFilters>>) => ({
      ...filters,
      ...action.payload,
    }),
    clearFilters: () => NO_JOB_FILTERS,
  },
});

export const { changeFilters, clearFilters } = jobFiltersSlice.actions;
