import {selectFolder} from '../selector';

export const selectSaveStatus = state => state.saving.status;

/** True until the last project has reopened, or is known not to. */
export const selectIsLaunching = state => state.saving.isLaunching;

/** A project is known by the name of its folder. Null while none is open. */
export const selectOpenProjectId = state =>
  selectFolder(state)?.split('/').pop() ?? null;
