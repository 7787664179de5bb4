#pragma once

#include <array>
#include <cmath>
#include <numbers>

#include "messages/mixer.h"

namespace kb {

inline float dbToGain(float db) noexcept { return std::pow(10.0f, db / 20.0f); }

// As `dbToGain`, but the bottom of a fader is silence.
inline float faderGain(float db) noexcept { return db <= wire::kSilentDb ? 0.0f : dbToGain(db); }

// Constant power: unity at the centre, +3 dB on one side and silence on the other at the ends.
inline std::array<float, 2> panGains(float pan) noexcept {
  const auto side = [](double toward) {
    return static_cast<float>(std::numbers::sqrt2 * std::sin((1 + toward) * std::numbers::pi / 4));
  };
  return {side(-pan), side(pan)};
}

}  // namespace kb
