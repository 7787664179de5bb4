import {isEqual, map} from 'lodash-es';
import {barsToTicks} from '../../../music/time';

const messagesOf = project => ({
  setTempo: {
    tempo: project.tempo,
    changeTicks: map(project.tempoChanges, 'tick'),
    changeTempos: map(project.tempoChanges, 'tempo'),
  },
  setTimeSignature: {
    timeSigNum: project.timeSigNum,
    timeSigDen: project.timeSigDen,
  },
  setLoop: {
    on: project.loopOn,
    startTick: barsToTicks(project.loopStartBar, project),
    endTick: barsToTicks(project.loopEndBar, project),
  },
});

export const createTimingFeed = engine => {
  let sent = {};
  return ({song}, before) => {
    if (song.project === before.song.project) {
      return;
    }
    const messages = messagesOf(song.project);
    Object.entries(messages)
      .filter(([name, fields]) => !isEqual(fields, sent[name]))
      .forEach(([name, fields]) => engine.send(name, fields));
    sent = messages;
  };
};
