import {useSelector} from 'react-redux';
import Arrangement from '../../components/feature/arranger/Arrangement';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import {selectProject} from '../../stores/selector';

const Arranger = () => (
  <ProjectFrame title={useSelector(state => selectProject(state).name)}>
    <Arrangement />
  </ProjectFrame>
);

export default Arranger;
