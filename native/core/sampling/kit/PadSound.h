#pragma once

#include <cmath>

#include "sampling/kit/Sound.h"

namespace kb::sampling {

// What a pad plays.
struct PadSound {
  // The whole file at its own rate. Null for a silent pad.
  std::shared_ptr<const Sound> source;
  double unpitchedStep = 1;  // Frames of the source to one of the engine's.
  int64_t firstFrame = 0, frames = 0;
  bool endsEarly = false;

  // Just what a voice at `tunedSemis` would interpolate, worked out beforehand. It may be null.
  std::shared_ptr<const Sound> tuned;
  float tunedSemis = 0;

  int chokeGroup = -1;
  bool reverse = false, oneShot = true;

  double stepAt(float semis) const noexcept { return unpitchedStep * std::exp2(semis / 12.0); }
  double direction() const noexcept { return reverse ? -1 : 1; }
  double origin() const noexcept {
    return static_cast<double>(reverse ? firstFrame + frames - 1 : firstFrame);
  }

  // How many of the engine's frames are left after `played` frames of the source.
  double framesLeft(double played, double step) const noexcept {
    return std::ceil((static_cast<double>(frames) - played) / step - 1e-4);
  }
};

}  // namespace kb::sampling
