#pragma once

#include "devices/effects/Effect.h"
#include "params/Chorus.h"

namespace kb::devices {

// A short delay on each side that swings slowly. At full width the sides swing against each other.
class Chorus final : public Effect<params::Chorus> {
 public:
  explicit Chorus(double sampleRateHz);

  int64_t longestGapFrames() const noexcept override { return std::ssize(sides_[0].ring); }

 private:
  struct Side {
    std::vector<float> ring;  // Its size is a power of two.
    float delayFrames = 0.0f;
  };

  void restart() noexcept override;
  void render(const DeviceBlock& block) noexcept override;

  float wantedDelayFrames(int side) const noexcept;
  void delaySide(Side& side, float wantedFrames, float* samples) const noexcept;

  std::array<Side, 2> sides_;
  size_t written_ = 0;
  double phase_ = 0;
};

}  // namespace kb::devices
