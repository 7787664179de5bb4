#pragma once

#include <array>
#include <utility>

#include "base/Glide.h"

namespace kb::sampling {

// Soft clipping that keeps a pad about as loud as it was. Each frame is the curve's mean since the
// frame before, which holds aliases down with none of the latency of oversampling. Audio thread.
class PadDrive {
 public:
  explicit PadDrive(double sampleRateHz) : amount_(sampleRateHz) {}

  // From 0, which changes nothing, to 1.
  void setAmount(float amount) noexcept { amount_.aim(amount); }

  void wake() noexcept {
    amount_.snap();
    last_ = {};
  }

  void process(Signal& audio) noexcept {
    if (amount_.restsAt(0)) return;
    const Ramp amount = amount_.next();
    const Setting from(amount.from), to(amount.to);
    for (int side = 0; side < 2; ++side) {
      float* out = audio.channels[side];
      float in[kBlockFrames + 1] = {std::exchange(last_[side], out[kBlockFrames - 1])};
      std::copy_n(out, kBlockFrames, in + 1);
      Ramp{0, 1}.forEach([&](int at, Vec4 share) {
        const auto glided = [&](float Setting::*field) {
          return from.*field + (to.*field - from.*field) * share;
        };
        const Vec4 before = load(in + at), now = load(in + at + 1), gain = glided(&Setting::gain);
        const Vec4 clipped = gain * (before + now) / (hypot1(gain * before) + hypot1(gain * now));
        const Vec4 added = clipped * glided(&Setting::level) - 0.5f * (before + now);
        store(out + at, now + added * glided(&Setting::mix));
      });
    }
  }

 private:
  static constexpr float kMostGain = 32, kKeptLevel = 0.25f;

  struct Setting {
    explicit Setting(float amount)
        : gain(std::pow(kMostGain, amount)),
          level(std::hypot(1 / gain, kKeptLevel)),
          mix(std::min(amount * 10, 1.0f)) {}
    float gain, level, mix;
  };

  // √(1 + x²), whose slope is the clipping curve.
  static Vec4 hypot1(Vec4 x) noexcept {
    const Vec4 sum = 1 + x * x;
    return Vec4{std::sqrt(sum[0]), std::sqrt(sum[1]), std::sqrt(sum[2]), std::sqrt(sum[3])};
  }

  Glide amount_;
  std::array<float, 2> last_{};
};

}  // namespace kb::sampling
