#pragma once

#include <array>
#include <cmath>
#include <numbers>

#include "base/Signal.h"

namespace kb {

// Finds the peaks between samples, by looking at four points in each frame. Audio thread.
class TruePeak {
 public:
  static constexpr int kTaps = 24;
  // Each result covers the time from this many frames ago up to the frame after it.
  static constexpr int kLatencyFrames = kTaps / 2;

  TruePeak() {
    using std::numbers::pi;
    const auto weight = [](double distance) {
      const double window = 0.54 + 0.46 * std::cos(pi * distance / kLatencyFrames);
      return window * std::sin(pi * distance) / (pi * distance);
    };
    for (int pair = 0; pair < kLatencyFrames; ++pair) {
      const double near = weight(pair + 0.25), far = weight(pair + 0.75);
      weights_[pair] = {static_cast<float>(weight(pair + 0.5)),
                        static_cast<float>((near + far) / 2), static_cast<float>((near - far) / 2)};
    }
  }

  // Writes, for each frame, the highest level on either side.
  void measure(const Signal& signal, float (&peaks)[kBlockFrames]) noexcept {
    std::fill_n(peaks, kBlockFrames, 0.0f);
    if (!signal.sounding && !sounded_) return;
    sounded_ = signal.sounding;
    for (int side = 0; side < 2; ++side) {
      float* recent = recent_[side];
      std::copy_n(recent + kBlockFrames, kTaps, recent);
      if (signal.sounding) {
        std::copy_n(signal.channels[side], kBlockFrames, recent + kTaps);
      } else {
        std::fill_n(recent + kTaps, kBlockFrames, 0.0f);
      }
      for (int at = 0; at < kBlockFrames; at += 4) {
        store(peaks + at, vmax(load(peaks + at), peaksAfter(recent + at + kLatencyFrames)));
      }
    }
  }

 private:
  struct Weights {
    float half, even, odd;
  };

  // The points a quarter and three quarters of the way mirror each other: they are even ± odd.
  Vec4 peaksAfter(const float* frames) const noexcept {
    Vec4 half{}, even{}, odd{};
    for (int pair = 0; pair < kLatencyFrames; ++pair) {
      const Vec4 before = load(frames - pair), after = load(frames + 1 + pair);
      half += weights_[pair].half * (before + after);
      even += weights_[pair].even * (before + after);
      odd += weights_[pair].odd * (before - after);
    }
    return vmax(vmax(vabs(load(frames)), vabs(half)), vabs(even) + vabs(odd));
  }

  std::array<Weights, kLatencyFrames> weights_{};
  float recent_[2][kTaps + kBlockFrames] = {};
  bool sounded_ = false;
};

}  // namespace kb
