import {createSlice} from '@reduxjs/toolkit';

export const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState: {},
  reducers: {},
});
