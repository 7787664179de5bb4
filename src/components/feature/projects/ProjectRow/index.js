import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {round} from 'lodash-es';
import {memo} from 'react';
import {colors} from '../../../../theme';
import {formatMoment} from '../../../../utils/formatMoment';
import IconButton from '../../../common/IconButton';
import IconTile from '../../../common/IconTile';
import Row from '../../../common/Row';
import Thumbnail, {THUMBNAIL_SIZE} from '../Thumbnail';
import styles from './style';

/** Takes a project's summary. `isLatest` marks the one that was open last. */
const ProjectRow = ({project, isLatest, onOpen, onMenu}) => {
  const {name, tempo, modifiedAt, problem, thumbnail} = project;
  return (
    <Row
      title={name}
      subtitle={
        problem ?? `${formatMoment(modifiedAt)} · ${round(tempo, 2)} BPM`
      }
      variant={problem ? 'warning' : 'plain'}
      leading={
        problem ? (
          <IconTile
            icon={TriangleAlert}
            color={colors.hot}
            size={THUMBNAIL_SIZE}
          />
        ) : (
          <Thumbnail rows={thumbnail} />
        )
      }
      style={[styles.row, isLatest && styles.latest]}
      onPress={() => onOpen(project)}
      onLongPress={() => onMenu(project)}>
      <IconButton
        icon={EllipsisVertical}
        size={19}
        color={colors.secondary}
        label={`Options for ${name}`}
        style={styles.options}
        onPress={() => onMenu(project)}
      />
    </Row>
  );
};

export default memo(ProjectRow);
