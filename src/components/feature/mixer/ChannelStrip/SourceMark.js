import useSlotState from '../../../../hooks/useSlotState';
import {colors} from '../../../../theme';
import {STATUS_LOOKS} from '../../devices/statusLook';

/** Beside a track's name, while its instrument is not running. */
const SourceMark = ({slot}) => {
  const Icon = STATUS_LOOKS[useSlotState(slot).status]?.icon;
  return Icon ? (
    <Icon size={12} strokeWidth={2.5} color={colors.onAccent} />
  ) : null;
};

export default SourceMark;
