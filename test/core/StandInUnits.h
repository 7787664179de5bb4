#pragma once

#include <atomic>

#include "MixerRig.h"
#include "plugins/PluginRack.h"

namespace kb::test {

// A plug-in that passes its input after its latency, remembers what it was told, and can be made to
// misbehave.
struct StandInUnit final : Unit {
  enum Mood : uint8_t { kWell, kFailing, kNotANumber, kSlow, kMissingDeadlines };

  StandInUnit() {
    midi.reserve(1024);
    params.reserve(1024);
  }

  UnitResult render(const UnitBlock& block) noexcept override {
    midi.insert(midi.end(), block.midi.begin(), block.midi.end());
    params.insert(params.end(), block.params.begin(), block.params.end());
    transportChanges += block.transportChanged;
    for (int at = 0; at < kBlockFrames; ++at, ++frame) {
      for (int side = 0; side < channels; ++side) {
        pipes[side][(frame + latencyFrames) % kPipeFrames] = block.channels[side][at];
        block.channels[side][at] = gain * pipes[side][frame % kPipeFrames];
      }
    }
    if (mood == kNotANumber) block.channels[1][77] = NAN;
    if (mood == kFailing) return {UnitResult::kFailed};
    if (mood == kMissingDeadlines) return {UnitResult::kMissedDeadline};
    return {.seconds = mood == kSlow ? 0.004 : 0.0};
  }

  static constexpr int kPipeFrames = 4096;
  std::array<std::array<float, kPipeFrames>, 2> pipes{};
  int latencyFrames = 0, channels = 2, frame = 0, transportChanges = 0;
  float gain = 1;
  Mood mood = kWell;
  std::vector<MidiMessage> midi;
  std::vector<ParamChange> params;
};

// The mixer with a rack of stand-in units.
class HostRig final : public MixerRig, UnitSource {
 public:
  std::shared_ptr<StandInUnit> attach(wire::AttachUnit facts) {
    auto unit = std::make_shared<StandInUnit>();
    unit->latencyFrames = facts.latencyFrames;
    unit->channels = facts.outputChannels == 1 ? 1 : 2;
    waiting_ = unit;
    facts.unit = ++lastUnit_;
    rack.handle(facts);
    return unit;
  }

  // An empty effect slot, waiting for its unit.
  Node addSlot(Node strip) {
    const Node slot = newNode();
    setEffects(strip, {{slot}});
    return slot;
  }

  template <class Report>
  std::vector<Report> reported() {
    context.reports.drainInto(context.replies);
    std::vector<Report> found;
    wire::each<Report>(context.replies.cells(),
                       [&](const Report& report) { found.push_back(report); });
    return found;
  }

  PluginRack rack{context, mixer, this};

 private:
  std::shared_ptr<Unit> find(uint32_t) override { return std::move(waiting_); }

  std::shared_ptr<Unit> waiting_;
  uint32_t lastUnit_ = 0;
};

}  // namespace kb::test
