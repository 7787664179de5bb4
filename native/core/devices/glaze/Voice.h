#pragma once

#include "devices/glaze/FilterBank.h"
#include "devices/glaze/Oscillators.h"
#include "devices/parts/Lfo.h"

namespace kb::devices {

// One sounding note, or with unison one of its copies. Audio thread.
class Voice {
 public:
  // In the order in which voices are stolen. One that is fading out no longer counts.
  enum class Hold : uint8_t { kReleased, kPedal, kKey, kFading };

  Voice(const Patch& patch, const Event& noteOn, int copy, int copies) noexcept;

  uint32_t noteId() const noexcept { return noteId_; }
  int key() const noexcept { return key_; }
  float pitch() const noexcept { return static_cast<float>(key_) + glideSemis_; }
  Hold hold() const noexcept { return hold_; }
  const Circuit& circuit() const noexcept { return circuit_; }
  bool isOver() const noexcept { return amp_.isOver() || (hold_ == Hold::kFading && fade_ == 0); }

  void glideFrom(float pitch, const Patch& patch) noexcept;
  // Carries on as another note.
  void moveTo(const Event& noteOn, bool retrigger) noexcept;
  void express(const Event& event) noexcept;
  void leaveToPedal() noexcept { hold_ = Hold::kPedal; }
  void release() noexcept;
  void fadeOut() noexcept { hold_ = Hold::kFading; }
  // Fades out, and gives the voice that takes over with the patch's present circuit.
  Voice handOver(const Patch& patch) noexcept;

  // For each block: every step in turn, then `render`.
  void step(int index, const Patch& patch) noexcept {
    const int frames = std::min(age_ + (index + 1) * kStepFrames, kStepFrames);
    ampLevels_[index] = amp_.step(patch.ampShape, frames);
    sweepLevels_[index] = sweep_.step(patch.filterShape, frames);
  }
  void render(const Waves& waves, const Patch& patch, FilterLane& lane) noexcept;

 private:
  // What is added to the patch by the end of a block.
  struct Movement {
    float pitchSemis, brightSemis, pressure, lfo;
  };

  Movement move(const Patch& patch) noexcept;
  Oscillators::Aim aimOscillators(const Patch& patch, const Movement& movement) const noexcept;
  void aimFilter(const Patch& patch, const Movement& movement, FilterLane& lane) noexcept;

  uint32_t noteId_, seed_;
  int key_;
  float velocity_;
  float position_, pan_;  // Among its note's copies, from −1 to 1.
  float share_;           // Of its note's level.
  Circuit circuit_;
  Hold hold_ = Hold::kKey;
  // In frames at the start of the block: negative if the note starts inside it. It soon stops.
  int age_;

  float fade_ = 1.0f, fadePerBlock_;
  float glideSemis_ = 0.0f, glidePerBlock_ = 0.0f;
  float noteBendSemis_ = 0.0f, notePressure_ = 0.0f, noteSlide_ = 0.5f;
  Glide bend_, bright_, pressure_, force_;
  Lfo lfo_, vibrato_;
  Envelope amp_, sweep_;
  float ampLevels_[kSteps] = {}, sweepLevels_[kSteps] = {};
  float gain_ = 0.0f, cutoffOctaves_ = 0.0f, sweepOctaves_ = 0.0f;
  Oscillators oscillators_;
  FilterMemory filter_;
};

}  // namespace kb::devices
