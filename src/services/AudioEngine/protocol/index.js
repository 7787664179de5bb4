/**
 * Every message that passes between JavaScript, the engine and its Loader. The core's build turns
 * each area into a C++ header, so nothing here is declared twice.
 *
 * An area has `constants`, `enums` (lists of names) and `messages`. A message maps its fields to
 * types: bool, u32, i32, f32, f64 or an enum's name; or a list: u8[], u32[], i32[], f32[], f64[].
 */
import engine from './engine';
import exporting from './exporting';
import midi from './midi';
import mixer from './mixer';
import plugins from './plugins';
import sampling from './sampling';
import sequencer from './sequencer';
import devices from './devices';

export const PROTOCOL = {
  engine,
  mixer,
  devices,
  exporting,
  midi,
  plugins,
  ...sequencer,
  ...sampling,
};
