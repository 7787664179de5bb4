import Row from '../Row';
import Toggle from '../Toggle';

const ToggleRow = ({value, onChange, disabled, ...row}) => (
  <Row {...row}>
    <Toggle
      label={row.title}
      value={value}
      disabled={disabled}
      onChange={onChange}
    />
  </Row>
);

export default ToggleRow;
