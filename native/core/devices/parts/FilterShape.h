#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

#include "messages/devices.h"

// The responses of the built-in filters. src/music/devices/curves.js draws the same ones.
namespace kb::devices {

inline constexpr float kFlatDamping = std::numbers::sqrt2_v<float>;
// Of the second stage of a 24 dB low-pass, which has no resonance.
inline constexpr float kSteepDamping = 1.84775907f;

// Below this lies no music, only DC and thumps.
inline constexpr float kRumbleHz = 14;

// A two-pole filter's damping, and how much of its input and of its two outputs is heard.
struct FilterShape {
  float damping = kFlatDamping, dry = 1.0f, band = 0.0f, low = 0.0f;

  static FilterShape lowPass(float damping = kFlatDamping) noexcept { return {damping, 0, 0, 1}; }
  static FilterShape highPass(float damping = kFlatDamping) noexcept {
    return {damping, 1, -damping, -1};
  }

  // For Low 24, the first of its two stages.
  static FilterShape resonant(wire::FilterType type, float resonance) noexcept {
    const float damping = kFlatDamping * std::exp2(-wire::kResonanceOctaves * resonance);
    switch (type) {
      case wire::FilterType::kLow24:
        return lowPass(damping / kSteepDamping);
      case wire::FilterType::kBand:
        return {damping, 0, std::sqrt(damping * kFlatDamping), 0};
      case wire::FilterType::kHigh:
        return highPass(damping);
      default:
        return lowPass(damping);
    }
  }
};

inline float warpOf(float hz, double sampleRateHz) noexcept {
  const double share = std::min(hz / sampleRateHz, wire::kHighestCutoffShare);
  return static_cast<float>(std::tan(std::numbers::pi * share));
}

}  // namespace kb::devices
