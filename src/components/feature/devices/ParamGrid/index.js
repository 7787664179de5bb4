import {partition} from 'lodash-es';
import {memo} from 'react';
import {View} from 'react-native';
import {DEVICES} from '../../../../music/devices';
import {slotParamId} from '../../../../music/params/address';
import Card from '../../../common/Card';
import ParamChoice from '../../params/ParamChoice';
import ParamKnob from '../../params/ParamKnob';
import styles from './style';

const MOST_CHOICES_IN_A_BAR = 5;

/** The controls of one group of a built-in device: a bar for each short list, and knobs in even rows. */
const ParamGrid = ({
  stripId,
  slotId,
  componentId,
  group,
  color,
  mostInARow,
}) => {
  const [lists, knobs] = partition(
    DEVICES[componentId].params.filter(spec => spec.group === group),
    ({choices}) => choices?.length <= MOST_CHOICES_IN_A_BAR,
  );
  const perRow = Math.ceil(knobs.length / Math.ceil(knobs.length / mostInARow));
  const addressOf = key => ({
    trackId: stripId,
    paramId: slotParamId(slotId, key),
  });
  return (
    <>
      {lists.map(({key}) => (
        <ParamChoice key={key} {...addressOf(key)} />
      ))}
      <Card style={styles.knobs}>
        {knobs.map(({key}) => (
          <View key={key} style={{width: `${100 / perRow}%`}}>
            <ParamKnob {...addressOf(key)} size={48} color={color} />
          </View>
        ))}
      </Card>
    </>
  );
};

export default memo(ParamGrid);
