#pragma once

#include <memory>
#include <span>

#include "device/TransportInfo.h"
#include "midi/MidiEncoder.h"

namespace kb {

struct ParamChange {
  uint32_t index = 0;  // Into the list that the adapter gave JavaScript.
  int frame = 0;
  float value = 0.0f;  // In the plug-in's own units.
};

struct UnitBlock {
  // Each is kBlockFrames long, and holds the input, to be replaced by the output. A mono unit uses
  // the first alone.
  std::array<float*, 2> channels;
  std::span<const MidiMessage> midi;
  std::span<const ParamChange> params;
  const TransportInfo& transport;
  bool transportChanged;  // It started, stopped, jumped, or took a new tempo or meter.
};

struct UnitResult {
  enum Status : uint8_t { kRendered, kMissedDeadline, kFailed };
  Status status = kRendered;
  double seconds = 0;  // How long it took; 0 where no speaker is waiting.
};

// A loaded third-party plug-in: all that an Audio Unit or Web Audio Module adapter gives the core.
class Unit {
 public:
  virtual ~Unit() = default;

  // Audio thread.
  virtual UnitResult render(const UnitBlock& block) noexcept = 0;
};

class UnitSource {
 public:
  // Control thread. Null if there is no such unit.
  virtual std::shared_ptr<Unit> find(uint32_t unit) = 0;

 protected:
  ~UnitSource() = default;
};

}  // namespace kb
