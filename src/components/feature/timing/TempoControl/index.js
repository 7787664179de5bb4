import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {round} from 'lodash-es';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import {useState} from 'react';
import {View} from 'react-native';
import useTempo from '../../../../hooks/useTempo';
import {MAX_TEMPO, MIN_TEMPO} from '../../../../music/limits';
import {limitTempo} from '../../../../music/timing/tempoEdits';
import {colors, MAX_FONT_SCALE} from '../../../../theme';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import Label from '../../../common/Label';
import TempoWheel from '../TempoWheel';
import styles from './style';

/** Null unless the text is a tempo that can be set. A decimal comma will do. */
const typedTempo = text => {
  const tempo = Number(text.replace(',', '.'));
  return tempo === limitTempo(tempo) ? tempo : null;
};

/** Sets the tempo from `tick` on: by typing, a step at a time, by dragging or by tapping. */
const TempoControl = ({tick = 0}) => {
  const {tempo, isShared, begin, tap} = useTempo(tick);
  const [typing, setTyping] = useState(null);
  const [needsTap, setNeedsTap] = useState(false);
  const isWrong = typing !== null && typedTempo(typing.text) === null;
  const unit = isShared ? 'BPM · shared with peers' : 'BPM';
  const caption = needsTap ? 'Keep tapping the beat' : unit;

  // The song follows each key, and rests at the earlier tempo while the text is not one.
  const type = text => {
    const {from, set} = typing ?? {from: limitTempo(tempo), set: begin()};
    setTyping({text, from, set});
    setNeedsTap(false);
    set(typedTempo(text) ?? from);
  };
  const beginWithoutKeys = () => {
    setTyping(null);
    setNeedsTap(false);
    return begin();
  };
  const stepBy = bpm => beginWithoutKeys()(limitTempo(Math.round(tempo) + bpm));

  return (
    <View style={styles.control}>
      <View style={styles.readout}>
        <IconButton
          icon={Minus}
          label="Slower"
          style={styles.step}
          disabled={tempo <= MIN_TEMPO}
          onPress={() => stepBy(-1)}
        />
        <View>
          <BottomSheetTextInput
            aria-label="Tempo in BPM"
            inputMode="decimal"
            enterKeyHint="done"
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            maxLength={6}
            selectTextOnFocus
            selectionColor={colors.accent}
            style={styles.number}
            value={typing?.text ?? `${round(tempo, 2)}`}
            onChangeText={type}
            onBlur={() => setTyping(null)}
          />
          <Label variant="caption" center color={isWrong && colors.danger}>
            {isWrong ? `From ${MIN_TEMPO} to ${MAX_TEMPO} BPM` : caption}
          </Label>
        </View>
        <IconButton
          icon={Plus}
          label="Faster"
          style={styles.step}
          disabled={tempo >= MAX_TEMPO}
          onPress={() => stepBy(1)}
        />
      </View>
      <View style={styles.hands}>
        <TempoWheel tempo={tempo} begin={beginWithoutKeys} onStep={stepBy} />
        <Button
          label="Tap"
          accessibilityLabel="Tap tempo"
          icon={Pointer}
          onPressIn={() => {
            setTyping(null);
            setNeedsTap(tap() === null);
          }}
        />
      </View>
    </View>
  );
};

export default TempoControl;
