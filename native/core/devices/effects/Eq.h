#pragma once

#include "base/Levels.h"
#include "devices/effects/Effect.h"
#include "devices/parts/StereoFilter.h"
#include "params/Eq.h"

namespace kb::devices {

class Eq final : public Effect<params::Eq> {
 public:
  explicit Eq(double rateHz) : Effect(rateHz), bands_(kCount / kBandParams, StereoFilter(rateHz)) {}

 private:
  static constexpr uint32_t kBandParams = kBand2Shape - kBand1Shape;

  void retune() noexcept override {
    for (uint32_t band = 0; band < bands_.size(); ++band) aimBand(bands_[band], band * kBandParams);
  }

  // A shelf has half its gain, in decibels, at its frequency.
  void aimBand(StereoFilter& band, uint32_t offset) const noexcept {
    const float warp = warpOf(knobs_[kBand1Hz + offset], rateHz_);
    const float damping = 1 / knobs_[kBand1Q + offset];
    const float gain = dbToGain(knobs_[kBand1GainDb + offset]), half = std::sqrt(gain);
    switch (knobs_.choice<wire::BandShape>(kBand1Shape + offset)) {
      case wire::BandShape::kBell:
        return band.aim(warp, {damping / half, 1, damping / half * (gain - 1), 0});
      case wire::BandShape::kLowShelf:
        return band.aim(warp / std::sqrt(half), {damping, 1, damping * (half - 1), gain - 1});
      case wire::BandShape::kHighShelf:
        return band.aim(warp * std::sqrt(half), {damping, gain, damping * (half - gain), 1 - gain});
      case wire::BandShape::kLowCut:
        return band.aim(warp, FilterShape::highPass(damping));
      case wire::BandShape::kHighCut:
        return band.aim(warp, FilterShape::lowPass(damping));
    }
  }

  void restart() noexcept override {
    for (StereoFilter& band : bands_) band.restart();
  }

  void render(const DeviceBlock& block) noexcept override {
    for (StereoFilter& band : bands_) band.process(block.audio);
  }

  std::vector<StereoFilter> bands_;
};

}  // namespace kb::devices
