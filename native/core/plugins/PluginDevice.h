#pragma once

#include <optional>

#include "base/EngineContext.h"
#include "device/Device.h"
#include "messages/plugins.h"
#include "mixer/Aligner.h"
#include "plugins/Unit.h"

namespace kb {

// Makes a third-party unit into a device, and keeps its faults away from the song. A unit that
// fails is never called again; the device keeps its latency, so no other track moves.
class PluginDevice final : public Device {
 public:
  PluginDevice(EngineContext& context, std::shared_ptr<Unit> unit, const wire::AttachUnit& facts);
  ~PluginDevice() override;

  // Control thread.
  void setLatency(int frames);
  int latencyFrames() const override { return latencyFrames_; }

  // Audio thread.
  void setParam(uint32_t index, float value, int frame) noexcept override;
  void process(const DeviceBlock& block) noexcept override;
  int64_t longestGapFrames() const noexcept override { return failed_ ? 0 : kNeverSleeps; }

 private:
  std::optional<wire::UnitFault> render(const DeviceBlock& block, const Signal& dry) noexcept;
  bool followTransport(const TransportInfo& transport) noexcept;
  void bridgeFromLastSample(Signal& audio) noexcept;

  EngineContext& context_;
  const std::shared_ptr<Unit> unit_;
  const wire::AttachUnit facts_;
  int latencyFrames_ = 0;  // Control thread.

  MidiEncoder encoder_;
  // Both keep the capacity that they are made with.
  std::vector<MidiMessage> midi_;
  std::vector<ParamChange> params_;
  std::optional<TransportInfo> expected_;
  Aligner dryDelay_;
  Glide bridge_;
  std::array<float, 2> lastSamples_{};
  int lateness_ = 0;
  bool failed_ = false;
};

}  // namespace kb
