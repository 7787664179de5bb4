#pragma once

#include "devices/glaze/Patch.h"
#include "devices/glaze/Waves.h"

namespace kb::devices {

// All that one voice feeds to its filter: two oscillators, the sub and noise. Audio thread.
class Oscillators {
 public:
  // What the voice asks of them by the end of a block.
  struct Aim {
    float pitch = 0.0f;        // In MIDI notes.
    float detuneSemis = 0.0f;  // Unison leaves the sub in tune, so that the bass stays steady.
    float subShare = 1.0f;
    float fmCycles = 0.0f;
    float pulseWidth = 0.5f;
  };

  // Sets them to leave `phase` at a frame of the coming block.
  void start(const Waves& waves, const Patch& patch, const Circuit& circuit, const Aim& aim,
             int frame, uint32_t phase, uint32_t noiseSeed) noexcept;

  void render(const Waves& waves, const Patch& patch, const Circuit& circuit, const Aim& aim,
              Canvas& canvas) noexcept;

 private:
  void tune(const Patch& patch, const Aim& aim) noexcept;
  float fmWithoutAliases(float cycles) const noexcept;
  void addNoise(Canvas& canvas, Ramp level) noexcept;

  Aim last_;
  double osc2Ratio_ = 0;
  Phase first_, second_, sub_;
  // An oscillator tuned beyond half the sample rate fades out.
  Ramp firstHeard_, secondHeard_;
  float fmCycles_ = 0.0f;
  uint32_t lastBend_ = 0;
  UintVec4 noise_{};
  Canvas::Spill spill_{};
};

}  // namespace kb::devices
