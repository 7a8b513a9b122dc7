import { createSlice } from '@reduxjs/toolkit';

export const adapterSlice = createSlice({
  name: 'adapter',
  initialState: {},
  reducers: {},
});
