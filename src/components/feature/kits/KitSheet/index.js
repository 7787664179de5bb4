import Drum from 'lucide-react-native/icons/drum';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch, useSelector} from 'react-redux';
import useLibrary from '../../../../hooks/useLibrary';
import useSheet from '../../../../hooks/useSheet';
import {
  deleteKit,
  saveKit,
  swapKit,
} from '../../../../services/library/actions';
import {selectKit} from '../../../../stores/selectors/play';
import {colors} from '../../../../theme';
import Button from '../../../common/Button';
import ConfirmSheet from '../../../common/ConfirmSheet';
import IconButton from '../../../common/IconButton';
import NameSheet from '../../../common/NameSheet';
import Row from '../../../common/Row';
import Sheet from '../../../common/Sheet';
import LibraryPending from '../LibraryPending';

/** Swaps a track's kit, and stays open so that kits can be compared while the beat plays. */
const KitSheet = ({trackId, onClose}) => {
  const dispatch = useDispatch();
  const {kits, error} = useLibrary();
  const currentName = useSelector(state => selectKit(state, trackId)?.name);
  const sheet = useSheet();
  return (
    <>
      <Sheet
        title="Kits"
        subtitle="The beat stays as it is"
        footer={
          <Button
            icon={Save}
            label="Save this kit"
            onPress={() => sheet.open('save')}
          />
        }
        onClose={onClose}>
        {kits?.map(kit => (
          <Row
            key={kit.id}
            icon={Drum}
            color={kit.isFactory ? colors.amber : colors.lime}
            title={kit.name}
            subtitle={kit.about}
            checked={kit.name === currentName}
            onPress={() => dispatch(swapKit(trackId, kit.id))}>
            {!kit.isFactory && (
              <IconButton
                icon={Trash}
                size={18}
                color={colors.secondary}
                label={`Delete ${kit.name}`}
                onPress={() => sheet.open('delete', kit)}
              />
            )}
          </Row>
        )) ?? <LibraryPending error={error} />}
      </Sheet>
      {sheet.name === 'save' && (
        <NameSheet
          title="Save this kit"
          name="My kit"
          onSubmit={name => dispatch(saveKit(trackId, name))}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'delete' && (
        <ConfirmSheet
          danger
          title={`Delete ${sheet.subject.name}?`}
          message="Its sounds stay in the library, and projects that use it keep their own copies."
          confirmLabel="Delete"
          onConfirm={() => deleteKit(sheet.subject.id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
};

export default KitSheet;
