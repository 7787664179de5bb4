import {Component, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {closeProject, saveProject} from '../../../../services/projects';
import {pause} from '../../../../services/transport';
import {selectFolder} from '../../../../stores/selector';
import Backdrop from '../../../common/Backdrop';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';

const Recovery = ({onRetry}) => {
  const dispatch = useDispatch();
  const hasSong = useSelector(selectFolder) !== null;
  const [isSaved, setSaved] = useState(false);
  useEffect(() => {
    if (hasSong) {
      dispatch(pause());
      dispatch(saveProject()).then(setSaved);
    }
  }, [dispatch, hasSong]);
  return (
    <Backdrop glow="corner">
      <EmptyState
        failed
        title="This screen stopped working"
        message={
          isSaved ? 'Your song has been saved.' : 'Nothing has been lost.'
        }
        action={{
          label: hasSong ? 'Back to the song' : 'Back to your projects',
          onPress: onRetry,
        }}>
        {isSaved && (
          <Button
            label="Close the project"
            onPress={() => dispatch(closeProject()).then(onRetry)}
          />
        )}
      </EmptyState>
    </Backdrop>
  );
};

/** If drawing a screen throws, this saves the song and offers a way back. */
class CrashGuard extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError = () => ({hasCrashed: true});

  render() {
    return this.state.hasCrashed ? (
      <Recovery onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

export default CrashGuard;
