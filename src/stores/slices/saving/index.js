import {createSlice} from '@reduxjs/toolkit';

const saving = createSlice({
  name: 'saving',
  initialState: {
    /** 'saved', 'saving' (autosave has it in hand), 'unsaved' (autosave is off) or 'failed'. */
    status: 'saved',
    isLaunching: true,
  },
  reducers: {
    saveStatusChanged: (state, {payload: status}) => ({...state, status}),
    launchFinished: state => ({...state, isLaunching: false}),
  },
});

export const {saveStatusChanged, launchFinished} = saving.actions;
export default saving.reducer;
