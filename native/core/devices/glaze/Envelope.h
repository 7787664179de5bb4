#pragma once

#include <cmath>

#include "base/Signal.h"

namespace kb::devices {

// Envelopes are worked out four times a block, and followed in straight lines between.
inline constexpr int kSteps = 4;
inline constexpr int kStepFrames = kBlockFrames / kSteps;

// A straight attack, then a decay and a release that each fall by 60 dB in their time.
class Envelope {
 public:
  struct Shape {
    float risePerFrame = 1.0f, decayPerStep = 0.0f, sustain = 1.0f, releasePerStep = 0.0f;

    static Shape of(float attackMs, float decayMs, float sustain, float releaseMs,
                    double rateHz) noexcept {
      const auto fall = [&](float ms) {
        return static_cast<float>(std::pow(double{kFallen}, kStepFrames * 1000 / (ms * rateHz)));
      };
      return {static_cast<float>(1000 / (attackMs * rateHz)), fall(decayMs), sustain,
              fall(releaseMs)};
    }
  };

  // Rises from wherever it is.
  void trigger() noexcept { stage_ = kAttack; }

  // It aims just below zero, so that it ends on time.
  void release() noexcept {
    if (stage_ == kOver) return;
    stage_ = kRelease;
    undershoot_ = level_ * kFallen;
  }

  // `frames` is less than a whole step when a note starts inside one.
  float step(const Shape& shape, int frames) noexcept {
    switch (stage_) {
      case kAttack:
        level_ = std::min(level_ + shape.risePerFrame * static_cast<float>(frames), 1.0f);
        if (level_ == 1.0f) stage_ = kDecay;
        return level_;
      case kDecay:
        level_ = shape.sustain + (level_ - shape.sustain) * shape.decayPerStep;
        break;
      case kRelease:
        level_ = (level_ + undershoot_) * shape.releasePerStep - undershoot_;
        break;
      case kOver:
        break;
    }
    if (level_ < kEnded) *this = {};
    return level_;
  }

  bool isOver() const noexcept { return stage_ == kOver; }

 private:
  static constexpr float kFallen = 1e-3f, kEnded = 5e-5f;

  enum : uint8_t { kAttack, kDecay, kRelease, kOver } stage_ = kOver;
  float level_ = 0.0f, undershoot_ = 0.0f;
};

}  // namespace kb::devices
