#include "devices/effects/Limiter.h"

#include <numeric>

#include "base/Levels.h"

namespace kb::devices {

constexpr float kLookAheadMs = 2;
// Longer than the gap between a bass note's crests, so that the gain does not ride its wave.
constexpr float kLimiterHoldMs = 14;

Limiter::Limiter(EngineContext& context, uint32_t node)
    : Effect(context.sampleRateHz),
      meter_(context, node),
      needed_(chunksOf(kLookAheadMs + kLimiterHoldMs), 1.0f),
      released_(chunksOf(kLookAheadMs), 1.0),
      delays_(2, DelayLine(Limiter::latencyFrames())) {}

void Limiter::retune() noexcept {
  ceiling_ = dbToGain(knobs_[kCeilingDb]);
  releaseShare_ = -std::expm1(-double{kChunkFrames} / framesOf(knobs_[kReleaseMs]));
}

void Limiter::restart() noexcept {
  detector_.forget();
  for (DelayLine& delay : delays_) delay.forget();
  std::ranges::fill(needed_, 1.0f);
  std::ranges::fill(released_, 1.0);
  level_ = gain_ = 1.0f;
  busyChunksLeft_ = 0;
}

// Every level in the average has seen the chunk that is now leaving the delay, so none of them is
// too high for it.
float Limiter::nextGain(float peak) noexcept {
  if (peak > ceiling_ || level_ < 1) busyChunksLeft_ = needed_.size() + 1;
  if (busyChunksLeft_ == 0) return 1.0f;
  --busyChunksLeft_;
  chunk_ = (chunk_ + 1) % (needed_.size() * released_.size());

  needed_[chunk_ % needed_.size()] = peak > ceiling_ ? ceiling_ / peak : 1.0f;
  const double lowest = std::ranges::min(needed_);
  // It aims a little too high, so that it arrives.
  level_ = std::min(lowest, level_ + (lowest * 1.001 - level_) * releaseShare_);
  released_[chunk_ % released_.size()] = level_;
  return static_cast<float>(std::accumulate(released_.begin(), released_.end(), 0.0) /
                            static_cast<double>(released_.size()));
}

void Limiter::render(const DeviceBlock& block) noexcept {
  Signal& audio = block.audio;
  audio.scale(knobs_.ramp(kGainDb, dbToGain));
  const float inputPeak = audio.peak();
  float peaks[kBlockFrames];
  detector_.measure(audio, peaks, ceiling_);
  for (int side = 0; side < 2; ++side) delays_[side].pass(latencyFrames(), audio.channels[side]);

  float lowestGain = 1.0f;
  for (int start = 0; start < kBlockFrames; start += kChunkFrames) {
    Vec4 highest{};
    for (int at = 0; at < kChunkFrames; at += 4) highest = vmax(highest, load(peaks + start + at));
    const float from = std::exchange(gain_, nextGain(largestOf(highest)));
    if (from == 1.0f && gain_ == 1.0f) continue;
    lowestGain = std::min(lowestGain, gain_);
    for (int at = 0; at < kChunkFrames; at += 4) {
      const Vec4 gains =
          from + (gain_ - from) / kChunkFrames * (static_cast<float>(at) + Vec4{1, 2, 3, 4});
      for (float* side : audio.channels) store(side + start + at, load(side + start + at) * gains);
    }
  }
  meter_.take(inputPeak, lowestGain < 1.0f ? -20 * std::log10(lowestGain) : 0.0f);
}

}  // namespace kb::devices
