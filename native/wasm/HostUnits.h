#pragma once

#include "native/wasm/linkage.h"
#include "plugins/Unit.h"

// Answered by native/web/PluginHost/units.worklet.js.
KB_IMPORT(unitMidi) void hostUnitMidi(uint32_t unit, int frame, const uint8_t* bytes, int length);
KB_IMPORT(unitParam) void hostUnitParam(uint32_t unit, int frame, uint32_t index, float value);
KB_IMPORT(unitTransport)
void hostUnitTransport(uint32_t unit, bool playing, double tempoBpm, double quarters,
                       int timeSigNum, int timeSigDen);
// Gives the seconds that the unit's last block took.
KB_IMPORT(unitRender) double hostUnitRender(uint32_t unit, float* left, float* right);

namespace kb::wasm {

class HostUnit final : public Unit {
 public:
  explicit HostUnit(uint32_t unit) : unit_(unit) {}

  UnitResult render(const UnitBlock& block) noexcept override {
    if (const TransportInfo& now = block.transport; block.transportChanged) {
      hostUnitTransport(unit_, now.playing, now.tempoBpm, now.tick / kTicksPerQuarter,
                        now.timeSigNum, now.timeSigDen);
    }
    for (const auto& [index, frame, value] : block.params)
      hostUnitParam(unit_, frame, index, value);
    for (const MidiMessage& midi : block.midi)
      hostUnitMidi(unit_, midi.frame, midi.bytes.data(), midi.length());
    return {.seconds = hostUnitRender(unit_, block.channels[0], block.channels[1])};
  }

 private:
  uint32_t unit_;
};

struct HostUnits final : UnitSource {
  std::shared_ptr<Unit> find(uint32_t unit) override { return std::make_shared<HostUnit>(unit); }
};

}  // namespace kb::wasm
