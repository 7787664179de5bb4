#pragma once

#include <cmath>

#include "base/Signal.h"

namespace kb {

// A value that takes about 10 ms to reach each new target, a block at a time. Audio thread.
class Glide {
 public:
  explicit Glide(double sampleRateHz, float value = 0.0f)
      : blocks_(std::max(1, static_cast<int>(std::lround(0.01 * sampleRateHz / kBlockFrames)))),
        value_(value),
        target_(value) {}

  void aim(float target) noexcept {
    if (target == target_) return;
    target_ = target;
    blocksLeft_ = blocks_;
  }

  // Arrives at once: for when nothing sounds, so no click can be heard.
  void snap() noexcept {
    value_ = target_;
    blocksLeft_ = 0;
  }

  Ramp next() noexcept {
    const float from = value_;
    if (blocksLeft_ > 0) {
      --blocksLeft_;
      value_ = target_ + (value_ - target_) * blocksLeft_ / (blocksLeft_ + 1);
    }
    return {from, value_};
  }

  float value() const noexcept { return value_; }
  bool restsAt(float value) const noexcept { return value_ == value && target_ == value; }

 private:
  int blocks_, blocksLeft_ = 0;
  float value_, target_;
};

}  // namespace kb
