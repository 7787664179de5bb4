import {createSlice} from '@reduxjs/toolkit';

const play = createSlice({name: 'play', initialState: {}, reducers: {}});

export default play.reducer;
