#pragma once

#include <cmath>

#include "devices/parts/VecMath.h"
#include "messages/devices.h"

namespace kb::devices {

// A slow wave from −1 to 1. Audio thread.
class Lfo {
 public:
  explicit Lfo(uint32_t seed = 0) : random_(seed) {}

  float next(wire::LfoShape shape, float rateHz, float blockSeconds) noexcept {
    phase_ += rateHz * blockSeconds;
    if (phase_ >= 1.0f) {
      phase_ -= 1.0f;
      random_ = random_ * 1664525u + 1013904223u;
    }
    const float reach = 2 * blockSeconds / kEdgeSeconds;
    return value_ += std::clamp(levelOf(shape) - value_, -reach, reach);
  }

 private:
  // A jump from end to end takes this long, so that it does not click.
  static constexpr float kEdgeSeconds = 0.008f;

  float levelOf(wire::LfoShape shape) const noexcept {
    switch (shape) {
      case wire::LfoShape::kRamp:
        return 1 - 2 * phase_;
      case wire::LfoShape::kSquare:
        return phase_ < 0.5f ? 1.0f : -1.0f;
      case wire::LfoShape::kRandom:
        return static_cast<float>(static_cast<int32_t>(random_)) * 0x1p-31f;
      default:
        return sinPi(splat(1 - 2 * phase_))[0];
    }
  }

  float phase_ = 0.0f, value_ = 0.0f;
  uint32_t random_;
};

}  // namespace kb::devices
