import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Backdrop from '../../components/common/Backdrop';
import Label from '../../components/common/Label';
import MainButton from '../../components/common/MainButton';
import SearchField from '../../components/common/SearchField';
import BrowserHeader from '../../components/feature/projects/BrowserHeader';
import DemoSongs from '../../components/feature/projects/DemoSongs';
import NoProjects from '../../components/feature/projects/NoProjects';
import ProjectRow from '../../components/feature/projects/ProjectRow';
import ProjectSheets from '../../components/feature/projects/ProjectSheets';
import useLayout from '../../hooks/useLayout';
import useProjectList from '../../hooks/useProjectList';
import useSheet from '../../hooks/useSheet';
import {createProject, openProject} from '../../services/projects';
import {selectSettings} from '../../stores/selector';
import {matchesSearch} from '../../utils/matchesSearch';
import styles from './ProjectBrowser.style';

const ProjectBrowserScreen = () => {
  const dispatch = useDispatch();
  const {isWide} = useLayout();
  const listing = useProjectList();
  const lastProjectId = useSelector(
    state => selectSettings(state).lastProjectId,
  );
  const [search, setSearch] = useState('');
  const sheet = useSheet();

  const openSheet = sheet.open;
  const showMenu = useCallback(
    project => openSheet('menu', project),
    [openSheet],
  );
  const open = useCallback(({id}) => dispatch(openProject(id)), [dispatch]);
  const projects = listing.projects ?? [];
  const newButton = (
    <MainButton
      icon={Plus}
      label="New"
      onPress={() => dispatch(createProject())}
    />
  );

  return (
    <Backdrop>
      <View style={[styles.page, isWide && styles.widePage]}>
        <View style={[styles.lead, isWide && styles.wideLead]}>
          <BrowserHeader />
          <Label variant="display" role="heading">
            Your projects
          </Label>
          {(projects.length > 0 || search !== '') && (
            <SearchField value={search} onChangeText={setSearch} />
          )}
          {isWide && newButton}
        </View>
        <FlatList
          data={projects.filter(({name}) => matchesSearch(name, search))}
          renderItem={({item}) => (
            <ProjectRow
              project={item}
              isLatest={item.id === lastProjectId}
              onOpen={open}
              onMenu={showMenu}
            />
          )}
          ListEmptyComponent={<NoProjects listing={listing} />}
          ListFooterComponent={listing.projects && !search ? DemoSongs : null}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          style={styles.list}
          contentContainerStyle={isWide && styles.wideList}
        />
        {!isWide && <View style={styles.foot}>{newButton}</View>}
      </View>
      <ProjectSheets sheet={sheet} />
    </Backdrop>
  );
};

export default ProjectBrowserScreen;
