import {createSlice} from '@reduxjs/toolkit';

const midi = createSlice({name: 'midi', initialState: {}, reducers: {}});

export default midi.reducer;
