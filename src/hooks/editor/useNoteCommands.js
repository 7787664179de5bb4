import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import * as noteCommands from '../../services/editing/noteCommands';

/** The editor's commands, ready to call. They never change. */
const useNoteCommands = () => {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(noteCommands, dispatch), [dispatch]);
};

export default useNoteCommands;
