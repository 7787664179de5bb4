#pragma once

#include "devices/effects/Effect.h"
#include "devices/effects/ReductionMeter.h"
#include "params/Compressor.h"

namespace kb::devices {

// Follows the peaks of the louder side, or of its side-chain, and turns both sides down alike.
class Compressor final : public Effect<params::Compressor> {
 public:
  Compressor(EngineContext& context, uint32_t node)
      : Effect(context.sampleRateHz), meter_(context, node) {}

  int64_t longestGapFrames() const noexcept override { return meter_.framesToStayAwake(); }

 private:
  void retune() noexcept override;
  void restart() noexcept override { heldDb_ = reductionDb_ = 0; }
  void render(const DeviceBlock& block) noexcept override;

  void askReductions(const Signal& key, float* reductionsDb) const noexcept;
  float smooth(float* reductionsDb) noexcept;

  ReductionMeter meter_;
  double attackShare_ = 0, releaseShare_ = 0;
  double heldDb_ = 0, reductionDb_ = 0;
};

}  // namespace kb::devices
