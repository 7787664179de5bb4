import {compact} from 'lodash-es';
import {useState} from 'react';
import licences from '../../../../../generated/licences.json';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Row from '../../../common/Row';
import Sheet from '../../../common/Sheet';

const termsOf = ({version, licence}) => compact([version, licence]).join(' · ');

const LicencesSheet = ({onClose}) => {
  const [shown, setShown] = useState(null);
  return (
    <Sheet
      title="Third-party licences"
      subtitle="Kilnbeat is built on the work of others"
      list={{
        data: licences.libraries,
        keyExtractor: ({name}) => name,
        renderItem: ({item}) => (
          <Row
            title={item.name}
            subtitle={termsOf(item)}
            onPress={() => setShown(item)}
          />
        ),
        // Inside the first sheet, since iOS presents one only from the sheet that is on top.
        ListHeaderComponent: shown && (
          <Sheet
            title={shown.name}
            subtitle={termsOf(shown)}
            onClose={() => setShown(null)}>
            <Label variant="caption" color={colors.text}>
              {licences.texts[shown.textIndex]}
            </Label>
          </Sheet>
        ),
      }}
      onClose={onClose}
    />
  );
};

export default LicencesSheet;
