#pragma once

#include "device/ChannelControls.h"
#include "device/Device.h"
#include "devices/glaze/VoicePool.h"
#include "devices/parts/StereoFilter.h"

namespace kb::devices {

// The built-in synth.
class Glaze final : public Device {
 public:
  explicit Glaze(double sampleRateHz);

  void setParam(uint32_t index, float value, int) noexcept override {
    patch_.knobs.set(index, value);
  }
  void process(const DeviceBlock& block) noexcept override;
  bool isIdle() const noexcept override { return pool_.isEmpty() && !rumbleCut_.rings(); }

 private:
  void playEvents(std::span<const Event> events) noexcept;
  void renderVoices(Signal& audio) noexcept;

  const Waves& waves_ = Waves::shared();
  Patch patch_;
  VoicePool pool_{patch_};
  ChannelControls channel_;
  // FM can put a sideband at or near 0 Hz.
  StereoFilter rumbleCut_;
  float rumbleWarp_;
  bool cutsRumble_ = false;
};

}  // namespace kb::devices
