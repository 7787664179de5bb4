import {useSelector} from 'react-redux';
import {selectInputs, selectOutputs} from '../../../../stores/selectors/midi';
import Section from '../../../common/Section';
import AccessRow from '../AccessRow';
import InputRow from '../InputRow';
import OutputRow from '../OutputRow';

const PortSections = () => {
  const inputs = useSelector(selectInputs);
  const outputs = useSelector(selectOutputs);
  return (
    <>
      <Section title="Inputs">
        {inputs.length === 0 && <AccessRow />}
        {inputs.map(port => (
          <InputRow key={port.portId} port={port} />
        ))}
      </Section>
      {outputs.length > 0 && (
        <Section title="Outputs">
          {outputs.map(port => (
            <OutputRow key={port.portId} port={port} />
          ))}
        </Section>
      )}
    </>
  );
};

export default PortSections;
