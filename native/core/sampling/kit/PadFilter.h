#pragma once

#include <numbers>

#include "base/Glide.h"
#include "params/Pad.h"

namespace kb::sampling {

// A two-pole low-pass with no resonance. At the top of its range it leaves the path. Audio thread.
class PadFilter {
 public:
  explicit PadFilter(double sampleRateHz)
      : sampleRateHz_(static_cast<float>(sampleRateHz)),
        octaves_(sampleRateHz, std::log2(kOpenHz)),
        presence_(sampleRateHz) {}

  void setCutoff(float hz) noexcept {
    octaves_.aim(std::log2(hz));
    presence_.aim(hz < kOpenHz ? 1 : 0);
  }

  void wake() noexcept {
    octaves_.snap();
    presence_.snap();
  }

  bool rings() const noexcept { return largestOf(vabs(band_) + vabs(low_)) > kInaudibleState; }

  void process(Signal& audio) noexcept {
    if (presence_.restsAt(1)) {
      filter(audio);
    } else if (!presence_.restsAt(0)) {
      const Signal dry = audio;
      filter(audio);
      audio.crossfade(dry, presence_.next().inverse());
    }
    if (presence_.restsAt(0) || !rings()) band_ = low_ = Vec4{};
  }

 private:
  static constexpr float kOpenHz = params::Pad::kRanges[params::Pad::kFilterHz].max;
  static constexpr float kInaudibleState = 1e-7f;

  // A trapezoidal state-variable filter, multiplied out so that few steps wait for each other.
  void filter(Signal& audio) noexcept {
    const float share = std::min(std::exp2(octaves_.next().to) / sampleRateHz_, 0.49f);
    const float g = std::tan(std::numbers::pi_v<float> * share);
    const float a = 2 / (1 + g * (g + std::numbers::sqrt2_v<float>)), b = g * a, c = g * b;
    Vec4 band = band_, low = low_;
    for (int frame = 0; frame < kBlockFrames; ++frame) {
      const Vec4 in{audio.channels[0][frame], audio.channels[1][frame]};
      const Vec4 nextLow = (c * in + b * band) + (1 - c) * low;
      band = (b * in - b * low) + (a - 1) * band;
      const Vec4 out = 0.5f * (low + nextLow);
      low = nextLow;
      audio.channels[0][frame] = out[0];
      audio.channels[1][frame] = out[1];
    }
    band_ = band;
    low_ = low;
  }

  float sampleRateHz_;
  Glide octaves_, presence_;
  Vec4 band_{}, low_{};  // Left and right are the first two lanes.
};

}  // namespace kb::sampling
