#include "devices/effects/Chorus.h"

#include <bit>

#include "devices/parts/VecMath.h"
#include "messages/devices.h"

namespace kb::devices {

Chorus::Chorus(double rateHz) : Effect(rateHz) {
  const auto frames = static_cast<size_t>(framesOf(kRanges[kDelayMs].max + wire::kChorusSwingMs));
  for (Side& side : sides_) side.ring.resize(std::bit_ceil(frames + 4));
}

void Chorus::restart() noexcept {
  phase_ = 0;
  for (int side = 0; side < 2; ++side) {
    std::ranges::fill(sides_[side].ring, 0.0f);
    sides_[side].delayFrames = wantedDelayFrames(side);
  }
}

float Chorus::wantedDelayFrames(int side) const noexcept {
  const double centreMs = knobs_[kDelayMs];
  const double swingMs =
      knobs_[kDepth] * std::min<double>(centreMs * wire::kChorusSwingShare, wire::kChorusSwingMs);
  const double angle = std::numbers::pi * (2 * phase_ + side * double{knobs_[kWidth]});
  return std::max(framesOf(static_cast<float>(centreMs + swingMs * std::sin(angle))), 3.0f);
}

void Chorus::delaySide(Side& side, float wantedFrames, float* samples) const noexcept {
  // No swing is faster than this, so it only holds back a jump of a knob, which would chirp.
  constexpr float kFastest = 0.26f;
  const float step =
      std::clamp((wantedFrames - side.delayFrames) / kBlockFrames, -kFastest, kFastest);
  const Ramp feedback = knobs_.ramp(kFeedback);
  const float feedbackStep = (feedback.to - feedback.from) / kBlockFrames, from = side.delayFrames;
  const size_t mask = side.ring.size() - 1, written = written_;
  float* ring = side.ring.data();

  for (int at = 0; at < kBlockFrames; ++at) {
    const auto elapsed = static_cast<float>(at + 1);
    const float delay = from + step * elapsed;
    const auto whole = static_cast<int>(delay);
    const float t = delay - static_cast<float>(whole);
    const size_t near = written + at - whole;
    const Vec4 points{ring[(near + 1) & mask], ring[near & mask], ring[(near - 1) & mask],
                      ring[(near - 2) & mask]};
    // Catmull-Rom weights.
    const Vec4 weights = Vec4{0, 1, 0, 0} +
                         t * (Vec4{-0.5f, 0, 0.5f, 0} +
                              t * (Vec4{1, -2.5f, 2, -0.5f} + t * Vec4{-0.5f, 1.5f, -1.5f, 0.5f}));
    const float delayed = sumOf(points * weights);
    ring[(written + at) & mask] =
        flushed(samples[at] + delayed * (feedback.from + feedbackStep * elapsed));
    samples[at] = delayed;
  }
  side.delayFrames = from + step * kBlockFrames;
}

void Chorus::render(const DeviceBlock& block) noexcept {
  phase_ += knobs_[kRateHz] * kBlockFrames / rateHz_;
  phase_ -= std::floor(phase_);
  Signal wet = block.audio;
  for (int side = 0; side < 2; ++side)
    delaySide(sides_[side], wantedDelayFrames(side), wet.channels[side]);
  written_ += kBlockFrames;
  // Takes off the power that feedback adds.
  wet.scale(
      knobs_.ramp(kFeedback, [](float feedback) { return std::sqrt(1 - feedback * feedback); }));
  mixIn(block.audio, wet);
}

}  // namespace kb::devices
