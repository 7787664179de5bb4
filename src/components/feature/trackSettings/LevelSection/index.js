import {sendsOf} from '../../../../music/mixing/stripKinds';
import Section from '../../../common/Section';
import LevelBar from '../../mixer/LevelBar';
import MuteSolo from '../../mixer/MuteSolo';
import ParamSlider from '../../params/ParamSlider';
import styles from './style';

/** The controls of a strip, lying flat. */
const LevelSection = ({strip}) => {
  const {id, color} = strip;
  const sends = sendsOf(strip);
  return (
    <>
      {sends.length > 0 && (
        <Section title="Sends" style={styles.section}>
          {sends.map(send => (
            <ParamSlider
              key={send.paramId}
              trackId={id}
              color={color}
              {...send}
            />
          ))}
        </Section>
      )}
      <Section title="Level" style={styles.section}>
        <ParamSlider trackId={id} paramId="volumeDb" color={color} />
        <LevelBar stripId={id} color={color} style={styles.meter} />
        <ParamSlider trackId={id} paramId="pan" color={color} />
        <MuteSolo strip={strip} inWords style={styles.switches} />
      </Section>
    </>
  );
};

export default LevelSection;
