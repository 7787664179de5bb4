#pragma once

#include "devices/effects/Effect.h"
#include "devices/effects/ReductionMeter.h"
#include "devices/parts/DelayLine.h"
#include "metering/TruePeak.h"
#include "params/Limiter.h"

namespace kb::devices {

// Delays the sound by about 2 ms, so that its gain is already down when a true peak arrives. While
// none passes the ceiling, that gain is exactly 1.
class Limiter final : public Effect<params::Limiter> {
 public:
  Limiter(EngineContext& context, uint32_t node);

  int latencyFrames() const override {
    return static_cast<int>(released_.size()) * kChunkFrames + TruePeak::kLatencyFrames;
  }
  int64_t longestGapFrames() const noexcept override { return meter_.framesToStayAwake(); }

 private:
  // The gain is decided once a chunk, and moves in a straight line between.
  static constexpr int kChunkFrames = 16;

  void retune() noexcept override;
  void restart() noexcept override;
  void render(const DeviceBlock& block) noexcept override;

  size_t chunksOf(float ms) const noexcept { return std::lround(framesOf(ms) / kChunkFrames); }
  float nextGain(float peak) noexcept;

  ReductionMeter meter_;
  TruePeak detector_;
  // Rings, by chunk: the gain that each needed, and the lowest of those after its release.
  std::vector<float> needed_;
  std::vector<double> released_;
  std::vector<DelayLine> delays_;
  size_t chunk_ = 0, busyChunksLeft_ = 0;
  double level_ = 1, releaseShare_ = 0;
  float ceiling_ = 1.0f, gain_ = 1.0f;
};

}  // namespace kb::devices
