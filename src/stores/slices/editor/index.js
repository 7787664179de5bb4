import {createSlice} from '@reduxjs/toolkit';

const editor = createSlice({name: 'editor', initialState: {}, reducers: {}});

export default editor.reducer;
