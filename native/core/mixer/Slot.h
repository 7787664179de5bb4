#pragma once

#include <memory>

#include "base/EngineContext.h"
#include "device/Device.h"
#include "mixer/Aligner.h"

namespace kb {

// Holds a device. For an effect, it fades it in and out, keeps its latency while it is bypassed,
// and lets it sleep through silence.
class Slot {
 public:
  Slot(EngineContext& context, std::unique_ptr<Device> device);

  Device& device() noexcept { return *device_; }

  // Control thread. Asks the device again, and passes on any change.
  int measureLatency();

  // Aligns the side-chain with the sound that it controls.
  Aligner keyDelay;

  // Audio thread.
  void setBypassed(bool bypassed) noexcept { bypassed_ = bypassed; }
  bool isAsleep() const noexcept { return asleep_; }
  void setPresent(bool present) noexcept {
    present_ = present;
    if (!present) presentFrames_ = 0;
  }
  // Waking from silence skips the fades. A slot that joins a sounding strip must not.
  void wakeGently() noexcept { asleep_ = false; }
  bool isLeaving() const noexcept { return !present_ && !asleep_ && !presence_.restsAt(0); }
  void processEffect(Signal& audio, const TransportInfo& transport, const Signal* key) noexcept;

 private:
  void aimFades() noexcept;
  void runDevice(DeviceBlock block) noexcept;

  EngineContext& context_;
  std::unique_ptr<Device> device_;
  int measuredLatency_ = 0;  // Control thread.

  Aligner dryDelay_;
  Glide feed_;      // Into the device.
  Glide wet_;       // The device against its delayed input.
  Glide presence_;  // The whole slot against its undelayed input.
  int latencyFrames_ = 0;
  int64_t quietFrames_ = 0, fedFrames_ = 0, presentFrames_ = 0;
  bool bypassed_ = false, present_ = false, asleep_ = true, running_ = false, stale_ = false;
};

}  // namespace kb
