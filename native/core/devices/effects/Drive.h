#pragma once

#include "devices/effects/Effect.h"
#include "devices/effects/Oversampler.h"
#include "devices/parts/DelayLine.h"
#include "devices/parts/StereoFilter.h"
#include "params/Drive.h"

namespace kb::devices {

class Drive final : public Effect<params::Drive> {
 public:
  explicit Drive(double sampleRateHz);

  int latencyFrames() const override { return Oversampler::kLatencyFrames; }

 private:
  void retune() noexcept override;
  void restart() noexcept override;
  void render(const DeviceBlock& block) noexcept override;

  std::array<Oversampler, 2> oversamplers_;
  std::vector<DelayLine> dryDelays_;
  StereoFilter tone_, rumbleCut_;
  wire::DriveShape shape_{}, leavingShape_{};
  Glide leavingShare_;
};

}  // namespace kb::devices
