import {createSlice} from '@reduxjs/toolkit';

const saving = createSlice({name: 'saving', initialState: {}, reducers: {}});

export default saving.reducer;
