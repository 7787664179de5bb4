#pragma once

#include "devices/effects/Effect.h"
#include "devices/parts/Lfo.h"
#include "devices/parts/StereoFilter.h"
#include "params/Filter.h"

namespace kb::devices {

class Filter final : public Effect<params::Filter> {
 public:
  explicit Filter(double rateHz) : Effect(rateHz), first_(rateHz), second_(rateHz) {}

  // The sweep carries on through rests, and starts afresh after a longer silence.
  int64_t longestGapFrames() const noexcept override {
    return knobs_[kSweepSemis] > 0 ? static_cast<int64_t>(framesOf(2000)) : 0;
  }

 private:
  void retune() noexcept override {
    const float hz = knobs_[kCutoffHz] * std::exp2(sweep_ * knobs_[kSweepSemis] / 12);
    const float warp = warpOf(std::max(hz, kRanges[kCutoffHz].min), rateHz_);
    const auto type = knobs_.choice<wire::FilterType>(kFilterType);
    first_.aim(warp, FilterShape::resonant(type, knobs_[kResonance]));
    second_.aim(warp, type == wire::FilterType::kLow24 ? FilterShape::lowPass(kSteepDamping)
                                                       : FilterShape{kSteepDamping});
  }

  void restart() noexcept override {
    lfo_ = Lfo();
    sweep_ = 0.0f;
    retune();
    first_.restart();
    second_.restart();
  }

  void render(const DeviceBlock& block) noexcept override {
    if (knobs_[kSweepSemis] > 0) {
      sweep_ = lfo_.next(wire::LfoShape::kSine, knobs_[kSweepRateHz],
                         static_cast<float>(kBlockFrames / rateHz_));
      retune();
    }
    first_.process(block.audio);
    second_.process(block.audio);
  }

  StereoFilter first_, second_;
  Lfo lfo_;
  float sweep_ = 0.0f;
};

}  // namespace kb::devices
