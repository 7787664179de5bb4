import EventEmitter from 'eventemitter3';
import {listen} from '../../utils/listen';
import {notifyFailure} from '../notices';
import {listTakes, markTakeOffered} from './takeShelf';

const emitter = new EventEmitter();
let offer = {take: null, answer: 'done'};

const publish = fields => {
  offer = {...offer, ...fields};
  emitter.emit('change');
};

/** `{take, answer}`, where the answer goes from 'none', perhaps by 'open', to 'done'. */
export const takeOffer = () => offer;

export const onTakeOffer = listener => listen(emitter, 'change', listener);

export const answerTakeOffer = answer => publish({answer});

/** At launch, looks for a take that the user has not seen since it was recorded. */
export const offerLeftTake = async () => {
  try {
    const take = (await listTakes()).find(({wasOffered}) => !wasOffered);
    if (take) {
      publish({take, answer: 'none'});
      await markTakeOffered(take.id);
    }
  } catch (error) {
    notifyFailure('Could not look for unfinished recordings', error);
  }
};
