#pragma once

#include <array>
#include <bitset>
#include <limits>

#include "mixer/Stage.h"

namespace kb::sequencing {

inline constexpr int kPitchCount = 128;

// One note's own bend (in semitones), pressure and slide.
struct Expression {
  float bend = 0, pressure = 0, slide = 0.5f;

  bool operator==(const Expression&) const = default;

  // Differs from every expression, so all three of the next one are sent.
  static constexpr Expression unsent() noexcept {
    constexpr float kNone = std::numeric_limits<float>::infinity();
    return {kNone, kNone, kNone};
  }
};

struct SoundingNote {
  uint32_t id = 0;  // 0 for none.
  uint8_t pitch = 0;
  Expression expression = Expression::unsent();
};

// The one way from the sequencer to a track's instrument. Audio thread.
class Outlet {
 public:
  // Note ids are counted across all tracks.
  Outlet(Stage& stage, uint32_t strip, uint32_t& lastNoteId)
      : stage(stage), strip(strip), lastNoteId_(lastNoteId) {}

  SoundingNote start(int frame, uint8_t pitch, int velocity) noexcept {
    if (++lastNoteId_ == 0) ++lastNoteId_;
    const SoundingNote note{lastNoteId_, static_cast<uint8_t>(pitch % kPitchCount)};
    ++heldCounts_[note.pitch];
    struck_[note.pitch] = true;
    send(Event::kNoteOn, frame, note, static_cast<float>(velocity) / 127);
    return note;
  }

  void end(int frame, const SoundingNote& note) noexcept {
    --heldCounts_[note.pitch];
    send(Event::kNoteOff, frame, note, 0);
  }

  void express(int frame, SoundingNote& note, Expression now) noexcept {
    const Expression& was = note.expression;
    if (now.bend != was.bend) send(Event::kNoteBend, frame, note, now.bend);
    if (now.pressure != was.pressure) send(Event::kNotePressure, frame, note, now.pressure);
    if (now.slide != was.slide) send(Event::kNoteSlide, frame, note, now.slide);
    note.expression = now;
  }

  // The pitches that are held, or were struck since the last call.
  std::bitset<kPitchCount> takeLitPitches() noexcept {
    auto lit = struck_;
    struck_.reset();
    for (int pitch = 0; pitch < kPitchCount; ++pitch)
      lit[pitch] = lit[pitch] || heldCounts_[pitch] > 0;
    return lit;
  }

  Stage& stage;
  const uint32_t strip;

 private:
  void send(Event::Kind kind, int frame, const SoundingNote& note, float value) noexcept {
    stage.play(strip, {kind, static_cast<uint8_t>(frame), note.pitch, note.id, value});
  }

  uint32_t& lastNoteId_;
  std::array<uint16_t, kPitchCount> heldCounts_{};
  std::bitset<kPitchCount> struck_;
};

}  // namespace kb::sequencing
