#pragma once

#include "devices/effects/Effect.h"
#include "devices/effects/ReverbTank.h"
#include "devices/parts/StereoFilter.h"
#include "params/Reverb.h"

namespace kb::devices {

//   input ─▶ low cut ─▶ pre-delay ─▶ all-passes, which blur a hit into a burst ─▶ tank ─▶ width
class Reverb final : public Effect<params::Reverb> {
 public:
  explicit Reverb(double sampleRateHz);

  int64_t longestGapFrames() const noexcept override {
    return static_cast<int64_t>(framesOf(knobs_[kPreDelayMs] + 200));
  }

 private:
  void retune() noexcept override;
  void restart() noexcept override;
  void render(const DeviceBlock& block) noexcept override;

  void blur(int side, float* samples) noexcept;

  StereoFilter lowCut_;
  std::vector<DelayLine> preDelays_, allPasses_;
  ReverbTank tank_;
};

}  // namespace kb::devices
