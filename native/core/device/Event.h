#pragma once

#include <cstdint>

namespace kb {

// Something that an instrument is told, at a frame of the current block.
struct Event {
  enum Kind : uint8_t {
    kNoteOn,        // id: the note's own, never reused while it sounds. value: velocity ÷ 127.
    kNoteOff,       // id and pitch as at its start.
    kNoteBend,      // id: the note's. value: semitones.
    kNotePressure,  // id: the note's. value: 0 to 1.
    kNoteSlide,     // id: the note's. value: 0 to 1.
    kController,    // id: the CC number. value: 0 to 127, and may be fractional.
    kBend,          // value: −1 to 1 of the instrument's bend range.
    kPressure,      // value: 0 to 127.
    kSilence,       // Ends every voice at once, with a short fade, and lifts the sustain pedal.
  };

  Kind kind = kNoteOn;
  uint8_t frame = 0;
  uint8_t pitch = 0;
  uint32_t id = 0;
  float value = 0.0f;
};

}  // namespace kb
