#include <doctest/doctest.h>

#include <random>

#include "EngineRig.h"
#include "messages/all.h"

namespace kb::test {
namespace {

using Bytes = std::vector<uint8_t>;
using Numbers = std::vector<uint32_t>;
using wire::PlayedKind;

// Port 1 plays a MIDI Out track, which sends on the third channel of port 2.
struct MidiRig : EngineRig {
  MidiRig() {
    listen(track.strip);
    send(wire::SetMidiOut{track.instrument, 2, 2});
  }

  void listen(uint32_t strip, bool mpe = false) {
    send(wire::SetMidiInputs{Numbers{1}, Numbers(16, strip), Bytes(16), mpe});
  }
  double now() const { return static_cast<double>(output[0].size()) / 48'000; }

  void play(const Bytes& bytes) {
    send(wire::MidiIn{1, now(), bytes});
    render(128);
  }

  // CC 74 on the first channel moves the track's pan.
  void bindPan(float stored, bool pickUp) {
    using Floats = std::vector<float>;
    send(wire::SetMidiBindings{Numbers{1}, Bytes{0}, Bytes{74}, Bytes{pickUp}, Numbers{track.strip},
                               Numbers{1}, Floats{-1}, Floats{1}, Bytes{0}, Floats{stored}});
  }

  std::vector<wire::Played> played(PlayedKind kind) const {
    auto found = reported<wire::Played>();
    std::erase_if(found, [kind](const wire::Played& report) { return report.kind != kind; });
    return found;
  }
  size_t heldCount() const {
    return played(PlayedKind::kNoteOn).size() - played(PlayedKind::kNoteOff).size();
  }

  Bytes takeSent() {
    Bytes bytes;
    for (const auto& out : reported<wire::MidiOut>())
      bytes.insert(bytes.end(), out.bytes.begin(), out.bytes.end());
    reports.clear();
    return bytes;
  }

  const Track track = addTrack(wire::DeviceKind::kMidiOut);
  const Track other = addTrack(wire::DeviceKind::kMidiOut);
};

}  // namespace

TEST_CASE_FIXTURE(MidiRig, "messages are found through running status, clocks, SysEx and cuts") {
  play({0x40, 0x90, 60, 0xF8, 100, 62});
  play({90, 0xF0, 1, 2, 3, 0xF7, 5, 5, 0xC0, 9, 0x90, 60, 0, 0xD0, 70, 0xB0, 1, 33, 0xE0, 0, 0});
  CHECK(takeSent() ==
        Bytes{0x92, 60, 100, 0x92, 62, 90, 0x82, 60, 64, 0xD2, 70, 0xB2, 1, 33, 0xE2, 0, 0});
}

TEST_CASE_FIXTURE(MidiRig,
                  "a note is recorded at its own stamp, and waits for one that lies ahead") {
  send(wire::Play{-1});
  render(48'000);
  send(wire::MidiIn{1, 1.25, Bytes{0x90, 62, 100}}, wire::MidiIn{1, 0.75, Bytes{0x90, 60, 100}});
  render(48'000);
  const auto notes = played(PlayedKind::kNoteOn);
  REQUIRE(notes.size() == 2);
  CHECK(notes[0].tick == doctest::Approx(1440));
  CHECK(notes[1].tick == doctest::Approx(2400));
  CHECK(reported<wire::MidiOut>().at(0).atSeconds == doctest::Approx(1));
  CHECK(reported<wire::MidiOut>().at(1).atSeconds == doctest::Approx(1.25));
}

TEST_CASE_FIXTURE(MidiRig, "nothing is left held or bent") {
  play({0xB0, 64, 127, 0x90, 60, 100, 62, 100, 62, 0, 0xE0, 0, 127});
  REQUIRE(heldCount() == 2);
  SUBCASE("by a lost port") { send(wire::SetMidiInputs{}); }
  SUBCASE("by all sound off") { play({0xB0, 120, 0}); }
  SUBCASE("by turning MPE on") { listen(track.strip, true); }
  SUBCASE("by selecting another track") {
    listen(other.strip);
    play({0x80, 60, 0});
  }
  render(128);
  CHECK(heldCount() == 0);
  CHECK(played(PlayedKind::kController).back().value == 0);
}

TEST_CASE_FIXTURE(MidiRig, "with MPE each member channel shapes its own note") {
  listen(track.strip, true);
  play({0xB1, 74, 127, 0x91, 60, 100, 0x92, 60, 100, 0xE1, 127, 127, 0xD2, 127, 0xE0, 0, 0});
  const auto notes = played(PlayedKind::kNoteOn), shapes = played(PlayedKind::kExpression);
  REQUIRE(shapes.size() == 4);
  CHECK(shapes[0].slide == 1);
  CHECK((shapes[2].id == notes[0].id && shapes[2].bend == 48));
  CHECK((shapes[3].id == notes[1].id && shapes[3].bend == 0 && shapes[3].pressure == 1));
  CHECK(played(PlayedKind::kController).at(0).value == -1);
}

TEST_CASE_FIXTURE(MidiRig, "a controller sets up both zones and a bend range") {
  Numbers strips(16, 0);
  strips.front() = track.strip;
  strips.back() = other.strip;
  send(wire::SetMidiInputs{Numbers{1}, strips, Bytes(16), true});
  play({0xBF, 101, 0, 100, 6, 6, 7, 0xBE, 101, 0, 100, 0, 6, 12, 38, 50});
  play({0xE7, 0, 0, 0x97, 60, 100, 0xE8, 0, 0, 0x98, 60, 100});
  const auto shapes = played(PlayedKind::kExpression);
  REQUIRE(shapes.size() == 2);
  CHECK((shapes[0].strip == track.strip && shapes[0].bend == -48));
  CHECK((shapes[1].strip == other.strip && shapes[1].bend == -12.5));
  CHECK(played(PlayedKind::kController).empty());
}

TEST_CASE_FIXTURE(MidiRig, "a channel that the user has routed keeps its track under MPE") {
  Numbers strips(16, other.strip);
  strips.front() = track.strip;
  send(wire::SetMidiInputs{Numbers{1}, strips, Bytes(16, true), true});
  play({0x99, 36, 100});
  CHECK(played(PlayedKind::kNoteOn).at(0).strip == other.strip);
}

TEST_CASE_FIXTURE(MidiRig, "a knob with pick-up does nothing until it reaches the value") {
  bindPan(0.5f, true);
  play({0xB0, 74, 10, 74, 64, 74, 90});
  render(4800);
  CHECK(reported<wire::KnobTurned>().empty());
  play({0xB0, 74, 110, 74, 64});
  render(48'000);
  CHECK(reported<wire::KnobTurned>().at(0).value == 0);
  CHECK(reported<wire::KnobRested>().size() == 1);
  CHECK(takeSent().empty());

  bindPan(-1, true);
  play({0xB0, 74, 65});
  render(4800);
  CHECK(reported<wire::KnobTurned>().empty());
}

TEST_CASE_FIXTURE(MidiRig, "outside gear gets its note-off") {
  play({0x90, 60, 100});
  takeSent();
  SUBCASE("when its track goes elsewhere") { send(wire::SetMidiOut{track.instrument, 3, 0}); }
  SUBCASE("when its instrument is removed") { send(wire::DestroyNode{track.instrument}); }
  SUBCASE("on panic") { send(wire::Panic{}); }
  render(128);
  CHECK(takeSent() == Bytes{0x82, 60, 64, 0xB2, 64, 0, 0xB2, 123, 0});
}

TEST_CASE_FIXTURE(MidiRig,
                  "the clock sends 24 even pulses a quarter, with start, stop and position") {
  send(wire::SetMidiClock{Numbers{2}}, wire::Play{-1});
  render(48'000);
  const auto messages = reported<wire::MidiOut>();
  REQUIRE(messages.size() == 2 + 48);
  for (int pulse = 0; pulse < 48; ++pulse)
    CHECK(messages[2 + pulse].atSeconds == doctest::Approx(pulse / 48.0));

  send(wire::Seek{130 * 240 - 100});
  render(4800);
  send(wire::Stop{});
  render(4800);
  Bytes bytes = takeSent();
  std::erase(bytes, 0xF8);
  CHECK(bytes == Bytes{0xF2, 0, 0, 0xFA, 0xFC, 0xF2, 2, 1, 0xFB, 0xFC});
}

TEST_CASE("random bytes at random times never crash the parser or leave a note on") {
  for (uint32_t seed = 0; seed < 20; ++seed) {
    std::mt19937 random(seed);
    MidiRig rig;
    rig.listen(rig.track.strip, seed % 2 == 0);
    rig.bindPan(0, seed % 3 == 0);
    for (int burst = 0; burst < 100; ++burst) {
      Bytes bytes(random() % 300);
      // Setting a parameter takes a run of bytes that pure chance would seldom give.
      const Bytes likely = {0, 6, 38, 64, 74, 100, 101, 0xB0, 0xBF};
      for (uint8_t& byte : bytes) byte = random() % 2 ? random() : likely[random() % likely.size()];
      rig.send(wire::MidiIn{1, rig.now() + (random() % 100 - 50.0) / 500, bytes});
      rig.render(static_cast<int>(random() % 3) * 128);
    }
    rig.send(wire::SetMidiInputs{});
    rig.render(12'800);
    CHECK(rig.played(PlayedKind::kNoteOn).size() > 50);
    CHECK(rig.heldCount() == 0);
  }
}

}  // namespace kb::test
