import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Route} from '../../navigator/config/routeName';
import {
  sendCutToClip,
  sendCutToKit,
  sendCutToPad,
} from '../../services/sampling/sendCut';
import {discardTake} from '../../services/takes/takeShelf';
import {trackChosen} from '../../stores/slices/workspace';
import {newId} from '../../utils/newId';

/** Puts the slicer's cut into the song, and shows where it went. A take that was used is cleared. */
const useCutSending = (cut, takeId) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isSending, setSending] = useState(false);

  const send = async (sendCut, place, leave) => {
    setSending(true);
    const isSent = await dispatch(sendCut(cut, place));
    setSending(false);
    if (isSent) {
      dispatch(trackChosen(place.trackId));
      leave();
      await (takeId && discardTake(takeId));
    }
  };

  return {
    isSending,
    toKit: replays =>
      send(sendCutToKit, {trackId: newId(), replays}, () =>
        navigation.popTo(Route.play),
      ),
    toClip: () =>
      send(sendCutToClip, {trackId: newId()}, () =>
        navigation.popTo(Route.arranger),
      ),
    toPad: pad => send(sendCutToPad, pad, navigation.goBack),
  };
};

export default useCutSending;
