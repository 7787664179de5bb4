import {notesOf} from '../../music/song/queries';
import {TICKS_PER_QUARTER} from '../../music/time';
import {notesDeleted} from '../../stores/edits/notes';
import {notesRecorded} from '../../stores/edits/recording';

/** Old notes go this far ahead of the playhead, so that they are not heard. */
const LEAD_TICKS = TICKS_PER_QUARTER / 2;

/**
 * Replace mode. A lap in which something is played loses its old notes as the playhead comes to
 * them; one in which the player only listens is left alone.
 */
export const createEraser = ({song, edit}) => {
  const sweeps = new Map();

  const advance = (sweep, songTick) => {
    const {patternId, originTick, sweptTick} = sweep;
    const untilTick = Math.min(
      songTick - originTick + LEAD_TICKS,
      sweep.toTick,
    );

    const notes = notesOf(song(), patternId);
    // With what was played undone, the old notes are wanted after all.
    if (notes.every(sweep.isOld)) {
      sweeps.delete(patternId);
      return;
    }
    const doomed = notes.filter(
      note =>
        note.startTick >= sweptTick &&
        note.startTick < untilTick &&
        sweep.isOld(note),
    );
    sweep.sweptTick = Math.max(sweptTick, untilTick);
    if (doomed.length > 0) {
      sweep.erased = sweep.erased.concat(doomed);
      edit(notesDeleted, {patternId, noteIds: doomed.map(({id}) => id)});
    }
  };

  return {
    /** Starts on a lap, unless it has already. It takes the notes that are `isOld`. */
    claim: (lap, songTick, isOld) => {
      if (sweeps.get(lap.patternId)?.originTick !== lap.originTick) {
        const sweep = {...lap, isOld, sweptTick: lap.fromTick, erased: []};
        sweeps.set(lap.patternId, sweep);
        advance(sweep, songTick);
      }
    },
    advance: ({tick}) => sweeps.forEach(sweep => advance(sweep, tick)),
    /** Gives back the notes that the playhead never reached. */
    end: songTick =>
      sweeps.forEach(({patternId, originTick, erased}) => {
        const presentIds = new Set(
          notesOf(song(), patternId).map(({id}) => id),
        );
        const notes = erased.filter(
          ({id, startTick}) =>
            originTick + startTick >= songTick && !presentIds.has(id),
        );
        if (patternId in song().patterns) {
          edit(notesRecorded, {patternId, notes});
        }
      }),
  };
};
