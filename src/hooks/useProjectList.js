import {useCallback, useEffect, useRef, useState} from 'react';
import {listProjects, onProjectsChange} from '../services/projects';

/** Gives `{projects, error, reload}`. `projects` is null until the first listing is back. */
const useProjectList = () => {
  const [listing, setListing] = useState({projects: null, error: null});
  const turns = useRef({asked: 0, shown: 0});
  const reload = useCallback(async () => {
    const turn = ++turns.current.asked;
    const answer = await listProjects().then(
      projects => ({projects, error: null}),
      error => ({projects: null, error}),
    );
    // A listing is shown without waiting for a later one, but never over it.
    if (turn > turns.current.shown) {
      turns.current.shown = turn;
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
