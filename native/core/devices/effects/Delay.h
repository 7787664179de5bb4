#pragma once

#include "devices/effects/Effect.h"
#include "devices/parts/DelayLine.h"
#include "devices/parts/StereoFilter.h"
#include "params/Delay.h"

namespace kb::devices {

// Echoes at a note value of the present tempo. Each passes through both cuts once more.
class Delay final : public Effect<params::Delay> {
 public:
  explicit Delay(double sampleRateHz);

  int64_t longestGapFrames() const noexcept override { return echoFrames_ + kBlockFrames; }

 private:
  void retune() noexcept override;
  void restart() noexcept override;
  void render(const DeviceBlock& block) noexcept override;

  void feed(const Signal& input, const Signal& echo) noexcept;

  std::array<DelayLine, 2> lines_;
  StereoFilter lowCut_, highCut_;
  int echoFrames_ = 0;
};

}  // namespace kb::devices
