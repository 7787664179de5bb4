#pragma once

#include <cmath>

#include "base/EngineContext.h"
#include "messages/devices.h"

namespace kb::devices {

// Tells a compressor's or a limiter's panel what it is doing. Audio thread.
class ReductionMeter {
 public:
  ReductionMeter(EngineContext& context, uint32_t node) : context_(context), node_(node) {}

  // Once a block.
  void take(float inputPeak, float reductionDb) noexcept {
    inputPeak_ = std::max(inputPeak_, inputPeak);
    reductionDb_ = std::max(reductionDb_, reductionDb);
    if (!context_.isReportBlock) return;
    context_.reports.pushIfRoomy(
        wire::GainReduction{node_, 20 * std::log10(inputPeak_), reductionDb_});
    showsRest_ = isResting();
    inputPeak_ = kFloor;
    reductionDb_ = 0.0f;
  }

  // Its device stays awake until it has let go, and its panel has been told so.
  int64_t framesToStayAwake() const noexcept {
    return showsRest_ && isResting() ? 0 : static_cast<int64_t>(30 * context_.sampleRateHz);
  }

 private:
  static constexpr float kFloor = 1e-6f;

  bool isResting() const noexcept { return inputPeak_ == kFloor && reductionDb_ < 0.05f; }

  EngineContext& context_;
  uint32_t node_;
  float inputPeak_ = kFloor, reductionDb_ = 0.0f;
  bool showsRest_ = true;
};

}  // namespace kb::devices
