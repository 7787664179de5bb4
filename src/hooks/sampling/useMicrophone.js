import {useEffect, useReducer, useState} from 'react';
import {Recorder} from '../../services/Recorder';
import {holdMicrophone} from '../../services/takes/microphone';
import {stopAll} from '../../utils/stopAll';

/**
 * Keeps the microphone on while a screen shows. `status` is 'opening', 'on' (with its `input`),
 * 'denied' or 'failed' (with a `message`).
 */
const useMicrophone = () => {
  const [state, setState] = useState({status: 'opening'});
  const [attempt, retry] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const show = next => isCurrent && setState(next);
    const fail = ({message}) => show({status: 'failed', message});
    const {opened, release} = holdMicrophone();
    show({status: 'opening'});
    opened.then(input => show({status: input ? 'on' : 'denied', input}), fail);
    return stopAll(
      Recorder.on('inputLost', () =>
        fail({message: 'The microphone was disconnected.'}),
      ),
      release,
      () => (isCurrent = false),
    );
  }, [attempt]);

  return {...state, retry};
};

export default useMicrophone;
