import Copy from 'lucide-react-native/icons/copy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch} from 'react-redux';
import {
  deleteProject,
  duplicateProject,
  openProject,
  renameProject,
} from '../../../../services/projects';
import ConfirmSheet from '../../../common/ConfirmSheet';
import MenuSheet from '../../../common/MenuSheet';
import NameSheet from '../../../common/NameSheet';
import VersionsSheet from '../VersionsSheet';

/** A listed project's menu and the sheets that it leads to. `sheet` is from `useSheet`. */
const ProjectSheets = ({sheet}) => {
  const dispatch = useDispatch();
  const project = sheet.subject;
  const leadTo = name => () => sheet.open(name, project);
  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          title={project.name}
          onClose={sheet.close}
          items={[
            {
              label: 'Open',
              icon: FolderOpen,
              onPress: () => dispatch(openProject(project.id)),
            },
            !project.problem && {
              label: 'Rename',
              icon: Pencil,
              onPress: leadTo('rename'),
            },
            !project.problem && {
              label: 'Duplicate',
              icon: Copy,
              onPress: () => dispatch(duplicateProject(project.id)),
            },
            {
              label: 'Earlier versions',
              icon: RotateCcwClock,
              onPress: leadTo('versions'),
            },
            {
              label: 'Delete',
              icon: Trash,
              danger: true,
              onPress: leadTo('delete'),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title="Rename project"
          name={project.name}
          confirmLabel="Rename"
          onSubmit={name => dispatch(renameProject(project.id, name))}
          onClose={sheet.close}
        />
      );
    case 'versions':
      return <VersionsSheet project={project} onClose={sheet.close} />;
    case 'delete':
      return (
        <ConfirmSheet
          danger
          title="Delete this project?"
          message={`“${project.name}” and its recordings will be removed from this device. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteProject(project.id))}
          onClose={sheet.close}
        />
      );
    default:
      return null;
  }
};

export default ProjectSheets;
