#include <doctest/doctest.h>

#include "StandInUnits.h"

namespace kb::test {
namespace {

using Bytes = std::vector<std::array<int, 4>>;  // The frame, then the message.

Bytes midiOf(const StandInUnit& unit) {
  Bytes all;
  for (const auto& [frame, bytes] : unit.midi) all.push_back({frame, bytes[0], bytes[1], bytes[2]});
  return all;
}

struct InstrumentRig {
  explicit InstrumentRig(bool mpe) {
    rig.change(track, [&](Layout::Channel& strip) { strip.instrument = slot; });
    unit = rig.attach({.node = slot, .isInstrument = true, .supportsMpe = mpe});
    rig.render(1);
  }
  void play(std::initializer_list<Event> events) {
    for (const Event& event : events) rig.mixer.play(track, event);
    rig.render(1);
  }
  HostRig rig;
  Node track = rig.addBus(), slot = rig.newNode();
  std::shared_ptr<StandInUnit> unit;
};

}  // namespace

TEST_CASE("a track through 1,000 frames of a plug-in's latency nulls against its dry twin") {
  HostRig rig;
  const Node wet = rig.addTrack(MixerRig::noise), slot = rig.addSlot(wet);
  const Node dry = rig.addTrack([](int64_t frame) { return -MixerRig::noise(frame); });
  for (const Node track : {wet, dry}) rig.set(track, params::Strip::kReverbSend, 0.5f);
  const auto unit = rig.attach({.node = slot, .latencyFrames = 1000});
  rig.render(40);
  CHECK(rig.mixer.latencyFrames() == 1000);
  CHECK(rig.peak() == 0);

  SUBCASE("and still does when it is bypassed") {
    rig.setEffects(wet, {{.device = slot, .bypassed = true}});
    rig.render(40);
    CHECK(rig.peak() < 1e-6f);
  }
  SUBCASE("and does again after its latency changes") {
    unit->latencyFrames = 2500;
    rig.rack.handle(wire::SetUnitLatency{slot, 2500});
    rig.render(80);
    CHECK(rig.mixer.latencyFrames() == 2500);
    CHECK(rig.peak(80 * kBlockFrames) == 0);
  }
}

TEST_CASE("an effect passes sound until its slow plug-in has loaded, which then fades in") {
  HostRig rig;
  const Node slot = rig.addSlot(rig.addTrack(MixerRig::sine));
  rig.render(31);
  CHECK(rig.errorFrom(MixerRig::sine) == 0);
  rig.attach({.node = slot, .latencyFrames = 240})->gain = 0.5f;
  rig.render(40);
  CHECK(rig.largestStep() < 0.01f);
  CHECK(rig.errorFrom([](int64_t at) { return MixerRig::sine(at - 240) / 2; }, 50 * kBlockFrames) ==
        0);
}

TEST_CASE("a mono plug-in hears both sides, and is heard on both") {
  HostRig rig;
  const Node group = rig.addBus();
  rig.set(rig.addTrack(MixerRig::noise, group), params::Strip::kPan, 1);
  rig.attach({.node = rig.addSlot(group), .inputChannels = 1, .outputChannels = 1});
  rig.render(4);
  CHECK(rig.errorFrom([](int64_t at) {
    return MixerRig::noise(at) * std::numbers::sqrt2_v<float> / 2;
  }) < 1e-6f);
  CHECK(rig.left == rig.right);
}

TEST_CASE("a plug-in that goes wrong is bypassed and reported, and no other track changes") {
  using enum wire::UnitFault;
  for (const auto& [mood, fault] : {std::pair{StandInUnit::kFailing, kFailed},
                                    {StandInUnit::kNotANumber, kNotANumber},
                                    {StandInUnit::kSlow, kLate},
                                    {StandInUnit::kMissingDeadlines, kLate}}) {
    HostRig rig, untroubled;
    const auto build = [](HostRig& host) {
      const Node wet = host.addTrack(MixerRig::sine);
      host.set(wet, params::Strip::kPan, -1);
      host.set(host.addTrack(MixerRig::noise), params::Strip::kPan, 1);
      auto unit = host.attach({.node = host.addSlot(wet), .latencyFrames = 1000});
      unit->gain = -1;
      host.render(21);
      return unit;
    };
    build(untroubled);
    const auto unit = build(rig);
    unit->mood = mood;
    rig.render(500);
    untroubled.render(500);

    CHECK(rig.right == untroubled.right);
    const auto dry = [](int64_t at) {
      return MixerRig::sine(at - 1000) * std::numbers::sqrt2_v<float>;
    };
    CHECK(rig.errorFrom(dry, 450 * kBlockFrames) < 1e-6f);
    CHECK(unit->frame < 450 * kBlockFrames);
    if (mood != StandInUnit::kMissingDeadlines) CHECK(rig.largestStep() < 0.02f);
    const auto failures = rig.reported<wire::UnitFailed>();
    REQUIRE(failures.size() == 1);
    CHECK(failures[0].fault == fault);
  }
}

TEST_CASE("a plug-in that is late now and then keeps its place") {
  HostRig rig;
  const auto unit = rig.attach({.node = rig.addSlot(rig.addTrack(MixerRig::sine))});
  for (int turn = 0; turn < 20; ++turn) {
    unit->mood = StandInUnit::kSlow;
    rig.render(50);
    unit->mood = StandInUnit::kWell;
    rig.render(60);
  }
  CHECK(rig.reported<wire::UnitFailed>().empty());
}

TEST_CASE("a detached unit is released once it has faded out") {
  HostRig rig;
  const Node slot = rig.addSlot(rig.addTrack(MixerRig::sine));
  const auto unit = rig.attach({.node = slot});
  rig.render(5);
  rig.rack.handle(wire::DetachUnit{slot});
  rig.render(1);
  CHECK(rig.reported<wire::UnitReleased>().empty());
  rig.render(10);
  CHECK(rig.reported<wire::UnitReleased>().size() == 1);
  CHECK(unit.use_count() == 1);
}

TEST_CASE("notes and parameter values reach a plug-in at their frames") {
  InstrumentRig host(false);
  host.rig.mixer.setParam(host.slot, 3, 0.25f, 17);
  host.play({{Event::kNoteOff, 90, 60, 1},
             {Event::kNoteOn, 5, 60, 1, 100 / 127.0f},
             {Event::kNoteBend, 20, 60, 1, 2},
             {Event::kBend, 30, 0, 0, 1}});
  CHECK(midiOf(*host.unit) == Bytes{{5, 0x90, 60, 100}, {30, 0xE0, 127, 127}, {90, 0x80, 60, 64}});
  REQUIRE(host.unit->params.size() == 1);
  const auto [index, frame, value] = host.unit->params[0];
  CHECK(std::tuple(index, frame, value) == std::tuple(3u, 17, 0.25f));
}

TEST_CASE("the end of a note does not cut a later note of the same pitch") {
  InstrumentRig host(false);
  host.play({{Event::kNoteOn, 0, 60, 1, 1},
             {Event::kNoteOn, 10, 60, 2, 1},
             {Event::kNoteOff, 20, 60, 1}});
  CHECK(midiOf(*host.unit) == Bytes{{0, 0x90, 60, 127}, {10, 0x80, 60, 64}, {10, 0x90, 60, 127}});
}

TEST_CASE("an MPE plug-in gets each note's bend on that note's own channel") {
  InstrumentRig host(true);
  host.play({{Event::kNoteOn, 0, 60, 1, 1}, {Event::kNoteOn, 0, 64, 2, 1}});
  host.unit->midi.clear();
  host.play({{Event::kNoteBend, 1, 60, 1, 24}, {Event::kNoteBend, 2, 64, 2, -24}});
  CHECK(midiOf(*host.unit) == Bytes{{1, 0xE1, 0, 96}, {2, 0xE2, 0, 32}});
}

TEST_CASE("a plug-in is told when the transport starts or jumps, not while it runs on") {
  InstrumentRig host(false);
  TransportInfo& transport = host.rig.transport;
  transport.playing = true;
  for (int block = 0; block < 10; ++block, transport.tick += kBlockFrames / 25.0)
    host.rig.render(1);
  CHECK(host.unit->transportChanges == 2);
  transport.tick = 0;
  host.rig.render(1);
  CHECK(host.unit->transportChanges == 3);
}

}  // namespace kb::test
