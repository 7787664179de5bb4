import {createSlice} from '@reduxjs/toolkit';

const transport = createSlice({
  name: 'transport',
  initialState: {},
  reducers: {},
});

export default transport.reducer;
