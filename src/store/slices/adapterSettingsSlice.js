import { createSlice } from '@reduxjs/toolkit';

export const adapterSettingsSlice = createSlice({
  name: 'adapterSettings',
  initialState: {},
  reducers: {},
});
