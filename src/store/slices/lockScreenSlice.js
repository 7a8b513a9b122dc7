import { createSlice } from '@reduxjs/toolkit';

export const lockScreenSlice = createSlice({
  name: 'lockScreen',
  initialState: {},
  reducers: {},
});
