import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import PluginInterface from '../../../../services/PluginHost/PluginInterface';
import {savePluginState} from '../../../../services/plugins/actions';
import {selectPluginStatus} from '../../../../stores/selectors/plugins';

/** An interface can change state that no parameter shows, such as a loaded sample. */
const SAVE_EVERY_MS = 2000;

/** A running plug-in's own interface, filling the box that it is given. */
const PluginView = ({slotId, style}) => {
  const dispatch = useDispatch();
  const unit = useSelector(state => selectPluginStatus(state, slotId)?.unit);

  useEffect(() => {
    const save = () => dispatch(savePluginState(slotId));
    const timer = setInterval(save, SAVE_EVERY_MS);
    return () => {
      clearInterval(timer);
      save();
    };
  }, [dispatch, slotId]);

  return unit ? (
    <PluginInterface
      key={unit}
      unit={unit}
      role="group"
      aria-label="Plug-in’s own interface"
      style={style}
    />
  ) : null;
};

export default PluginView;
