import {useState} from 'react';
import Chip from '../../../common/Chip';
import ChoiceSheet from '../../../common/ChoiceSheet';
import Row from '../../../common/Row';

/** A setting that is one of `values`, shown by `labelOf` and explained by `detailOf`. */
const ChoiceRow = ({values, value, labelOf, detailOf, onChange, ...row}) => {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Row {...row}>
      <Chip
        label={labelOf(value)}
        accessibilityLabel={`${row.title}, ${labelOf(value)}`}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={row.title}
          subtitle={row.subtitle}
          options={values.map(option => ({
            value: option,
            label: labelOf(option),
            detail: detailOf?.(option),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
};

export default ChoiceRow;
