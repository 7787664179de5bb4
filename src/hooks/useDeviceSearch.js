import {xor} from 'lodash-es';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {searchDevices} from '../music/mixing/deviceCatalogue';
import {refreshPlugins} from '../services/plugins/actions';
import {selectSettings} from '../stores/selector';
import {selectInstalledPlugins} from '../stores/selectors/plugins';
import {settingsChanged} from '../stores/slices/settings';

/** The Plug-in Browser's state. `shelf` is 'all', 'favourites', 'recent' or 'builtIn'. */
const useDeviceSearch = role => {
  const dispatch = useDispatch();
  const installed = useSelector(selectInstalledPlugins);
  const {favouriteComponentIds: favourites, recentComponentIds: recent} =
    useSelector(selectSettings);
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState('all');

  useEffect(() => {
    dispatch(refreshPlugins());
  }, [dispatch]);

  return {
    ...searchDevices(shelf === 'builtIn' ? [] : (installed ?? []), {
      role,
      query,
      onlyIds: {favourites, recent}[shelf],
    }),
    installed,
    query,
    setQuery,
    shelf,
    setShelf,
    favourites,
    toggleFavourite: componentId =>
      dispatch(
        settingsChanged({
          favouriteComponentIds: xor(favourites, [componentId]),
        }),
      ),
  };
};

export default useDeviceSearch;
