import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const clientSearchSlice = createSlice({
  name: "clientSearch",
  initialState: "",
  reducers: { setClientSearch: (_searchText, action: PayloadAction<string>) => action.payload },
});

export const { setClientSearch } = clientSearchSlice.actions;
