import {useDispatch, useSelector} from 'react-redux';
import {ROOT_NAMES, SCALES} from '../../../../music/scales';
import {scaleChosen} from '../../../../stores/edits/notes';
import {selectKey} from '../../../../stores/selectors/editor';
import Section from '../../../common/Section';
import Segmented from '../../../common/Segmented';
import Sheet from '../../../common/Sheet';
import styles from './style';

const ROOTS = ROOT_NAMES.map((label, value) => ({
  value,
  label,
  style: styles.root,
}));
const SCALE_OPTIONS = [
  {value: null, label: 'None'},
  ...SCALES.map(({name, label}) => ({value: name, label})),
];

/** Sets the song's key. Its children come first. */
const ScaleSheet = ({onClose, children}) => {
  const dispatch = useDispatch();
  const key = useSelector(selectKey);
  const choose = fields => dispatch(scaleChosen({...key, ...fields}));
  return (
    <Sheet title="Scale" subtitle="The whole song shares it." onClose={onClose}>
      {children}
      <Section title="Root">
        <Segmented
          label="Root"
          options={ROOTS}
          value={key.scaleRoot}
          onChange={scaleRoot => choose({scaleRoot})}
        />
      </Section>
      <Section title="Scale">
        <Segmented
          label="Scale"
          options={SCALE_OPTIONS}
          value={key.scaleName}
          onChange={scaleName => choose({scaleName})}
        />
      </Section>
    </Sheet>
  );
};

export default ScaleSheet;
