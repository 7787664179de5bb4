#pragma once

#include <span>

#include "base/Signal.h"
#include "device/Event.h"
#include "device/TransportInfo.h"

namespace kb {

enum Send : uint8_t { kDelaySend, kReverbSend, kSendCount };

// One pad's sound on its own, wanted by a side-chain.
struct PadTap {
  int padNote = 0;
  Signal signal;
};

struct DeviceBlock {
  // An instrument finds it silent, and opens it if it has something to add. An effect finds it
  // open, and works in place.
  Signal& audio;
  const TransportInfo& transport;

  // Instruments. Events are in order of frame. The signals start silent, like `audio`.
  std::span<const Event> events = {};
  std::span<Signal> padSends = {};  // By `Send`.
  std::span<PadTap> padTaps = {};

  // Effects. `waking` marks the first block after silence, when smoothed values should jump.
  const Signal* sideChain = nullptr;
  bool waking = false;
};

// An instrument or an effect, built in or not. It is made and destroyed on the control thread.
class Device {
 public:
  virtual ~Device() = default;

  // Audio thread, before the block in which it applies. The value is in real units.
  virtual void setParam(uint32_t index, float value, int frame) noexcept = 0;

  // Audio thread.
  virtual void process(const DeviceBlock& block) noexcept = 0;

  // Audio thread. Whether an instrument has nothing to do until its next event, and may be skipped.
  virtual bool isIdle() const noexcept { return false; }

  // Audio thread. Forgets the sound inside an effect, before it comes back from bypass.
  virtual void clear() noexcept {}

  // Audio thread. The longest silence after which an effect may still sound, such as the gap
  // between echoes. Once silent for longer, it is left to sleep until its input sounds.
  virtual int64_t longestGapFrames() const noexcept { return 0; }
  // Such an effect also runs while bypassed, on silence, so that it needs no `clear`.
  static constexpr int64_t kNeverSleeps = int64_t{1} << 60;

  // Control thread.
  virtual int latencyFrames() const { return 0; }
};

}  // namespace kb
