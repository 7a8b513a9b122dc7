import { createSlice } from '@reduxjs/toolkit';

export const pinChangeSlice = createSlice({
  name: 'pinChange',
  initialState: {},
  reducers: {},
});
