import {useCallback, useEffect, useRef, useState} from 'react';
import {listProjects, onProjectsChange} from '../services/projects';

/** Gives `{projects, error, reload}`. `projects` is null until the first listing is back. */
const useProjectList = () => {
  const [listing, setListing] = useState({projects: null, error: null});
  const latest = useRef(null);
  const reload = useCallback(async () => {
    const asked = listProjects().then(
      projects => ({projects, error: null}),
      error => ({projects: null, error}),
    );
    latest.current = asked;
    const answer = await asked;
    if (latest.current === asked) {
      setListing(answer);
    }
  }, []);
  useEffect(() => {
    reload();
    return onProjectsChange(reload);
  }, [reload]);
  return {...listing, reload};
};

export default useProjectList;
