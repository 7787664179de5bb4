import {useEffect, useState} from 'react';

const LOADING = {value: null, error: null};

/** Gives `{value, error}` of `load(argument)`. Both are null until it has answered. */
const useLoaded = (load, argument) => {
  const [answer, setAnswer] = useState(LOADING);
  useEffect(() => {
    let isWanted = true;
    const take = fields => isWanted && setAnswer({...LOADING, ...fields});
    load(argument).then(
      value => take({value}),
      error => take({error}),
    );
    return () => {
      isWanted = false;
    };
  }, [load, argument]);
  return answer;
};

export default useLoaded;
