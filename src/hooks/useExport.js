import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {exportAndShare} from '../services/exporting';
import {DEFAULT_EXPORT} from '../services/exporting/options';

/** The choices for an export, and the `result` of the last one until it is dismissed. */
const useExport = () => {
  const dispatch = useDispatch();
  const [options, setOptions] = useState(DEFAULT_EXPORT);
  const [isBusy, setBusy] = useState(false);
  const [result, setResult] = useState(null);
  return {
    options,
    isBusy,
    result,
    choose: changes => setOptions({...options, ...changes}),
    start: async () => {
      setBusy(true);
      setResult(await dispatch(exportAndShare(options)));
      setBusy(false);
    },
    dismissResult: () => setResult(null),
  };
};

export default useExport;
