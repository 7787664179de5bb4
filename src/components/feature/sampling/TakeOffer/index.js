import {useNavigation} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Route} from '../../../../navigator/config/routeName';
import {createProject} from '../../../../services/projects';
import {
  answerTakeOffer,
  onTakeOffer,
  takeOffer,
} from '../../../../services/takes/takeOffer';
import {soundOfTake} from '../../../../services/takes/takeShelf';
import {selectFolder} from '../../../../stores/selector';
import ConfirmSheet from '../../../common/ConfirmSheet';
import {describeTake} from '../describeTake';

/** Offers a recording that the app was killed in the middle of. The slicer needs an open project. */
const TakeOffer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasSong = Boolean(useSelector(selectFolder));
  const {take, answer} = useSyncExternalStore(onTakeOffer, takeOffer);

  useEffect(() => {
    if (answer === 'open' && hasSong) {
      answerTakeOffer('done');
      navigation.navigate(Route.sampleRecorder, {sound: soundOfTake(take)});
    }
  }, [answer, hasSong, navigation, take]);

  const open = () => {
    answerTakeOffer('open');
    if (!hasSong) {
      dispatch(createProject());
    }
  };

  return (
    answer === 'none' && (
      <ConfirmSheet
        title="A recording was recovered"
        message={`${describeTake(take)}. Kilnbeat closed before you used it. It also waits under “Record a sample”.`}
        confirmLabel={hasSong ? 'Open it' : 'Open it in a new project'}
        onConfirm={open}
        onClose={() => answerTakeOffer('done')}
      />
    )
  );
};

export default TakeOffer;
