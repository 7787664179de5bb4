#include <doctest/doctest.h>

#include "SequencerRig.h"

namespace kb::test {
namespace {

using Reading = OutsideClock::Reading;

struct ScriptedClock : OutsideClock {
  Reading read(const Question&) noexcept override { return reading; }
  void proposeTempo(double tempoBpm, double atSeconds) noexcept override {
    reading = {reading.leader, tempoBpm, quartersAt(atSeconds), atSeconds};
  }
  double quartersAt(double seconds) const {
    return reading.quarters + (seconds - reading.atSeconds) * reading.tempoBpm / 60;
  }

  Reading reading;
};

// A two-bar loop whose eight quarter notes have the pitches 0 to 7.
struct FollowerRig : ScriptedClock, SequencerRig {
  FollowerRig() : SequencerRig(48'000, this) {
    std::vector<Note> notes;
    for (uint8_t quarter = 0; quarter < 8; ++quarter) notes.push_back({quarter * 960, 10, quarter});
    setPattern(notes, {kTrack, 1, 2 * kBarTicks});
    setClips({{0, 2 * kBarTicks}});
    send(wire::SetLoop{true, 0, 2 * kBarTicks});
  }

  // How far the latest note was from its place in the leader's cycle.
  double errorMs(double cycleQuarters) const {
    const Told note = all(Event::kNoteOn).back();
    const double quarters = quartersAt((note.at + mixerFrames + outputFrames) / 48'000.0);
    return std::abs(std::remainder(quarters - note.pitch, cycleQuarters)) * 60'000 /
           reading.tempoBpm;
  }

  bool playedInTurn() const {
    const auto heard = pitches();
    return std::ranges::adjacent_find(heard, [](int a, int b) { return b != (a + 1) % 8; }) ==
           heard.end();
  }
};

}  // namespace

TEST_CASE_FIXTURE(FollowerRig, "a start waits for the peers' downbeat, and allows for latency") {
  mixerFrames = 300;
  outputFrames = 700;
  reading = {Reading::kPeers, 100, 1, 0};
  start();
  renderTo(120'000);
  CHECK(onsets() == Frames{86'400 - 1000, 115'200 - 1000});
  CHECK(reported<wire::Position>().back().followsOutside);
  CHECK(reported<wire::Position>().back().tempo == 100);
}

TEST_CASE_FIXTURE(FollowerRig, "a peer's tempo that arrives late loses and doubles no note") {
  reading = {Reading::kPeers, 120, 0, 0};
  start();
  for (const double tempo : {200.0, 61.0, 140.0, 97.0, 300.0, 120.0}) {
    renderTo(context.frame + 70'001);
    CHECK(errorMs(4) < 1);
    proposeTempo(tempo, nowSeconds() - 0.05);
  }
  CHECK(playedInTurn());
}

TEST_CASE_FIXTURE(FollowerRig, "a clock that drifts against the audio device is kept up with") {
  reading = {Reading::kPeers, 120, 0, 0};
  start();
  for (int second = 1; second <= 60; ++second) {
    reading.quarters += 0.0004;
    renderTo(second * 48'000 - 1000);
    CHECK(errorMs(4) < 1);
  }
  CHECK(playedInTurn());
}

TEST_CASE_FIXTURE(FollowerRig,
                  "a playing song falls in with peers, and has its own tempo back after") {
  start();
  renderTo(30'000);
  reading = {Reading::kPeers, 90, 2.7, 0};
  renderTo(200'000);
  CHECK(errorMs(4) < 1);
  send(wire::ProposeTempo{150});
  renderTo(300'000);
  CHECK(reading.tempoBpm == 150);
  CHECK(errorMs(4) < 1);
  reading = {};
  renderTo(301'000);
  CHECK(transport.tempoBpm == 120);
}

TEST_CASE_FIXTURE(FollowerRig, "a host starts, moves and stops the song") {
  mixerFrames = 240;
  reading = {Reading::kStoppedHost, 140};
  renderTo(10'000);
  CHECK_FALSE(transport.playing);
  SUBCASE("from its first beat") { reading = {Reading::kPlayingHost, 140, 0, nowSeconds()}; }
  SUBCASE("after a count-in") { reading = {Reading::kPlayingHost, 140, -2, nowSeconds()}; }
  renderTo(400'000);
  CHECK(pitches().at(0) == 0);
  CHECK(playedInTurn());
  CHECK(errorMs(8) < 1);

  reading = {Reading::kPlayingHost, 140, 21, nowSeconds()};
  renderTo(410'000);
  CHECK(pitches().back() == 5);
  reading.leader = Reading::kStoppedHost;
  renderTo(411'000);
  CHECK_FALSE(transport.playing);
}

TEST_CASE_FIXTURE(FollowerRig, "a host that reports nonsense is not followed") {
  start();
  for (const Reading nonsense :
       {Reading{Reading::kPlayingHost, 0}, Reading{Reading::kPlayingHost, NAN},
        Reading{Reading::kPlayingHost, 120, INFINITY}}) {
    reading = nonsense;
    renderTo(context.frame + 10'000);
  }
  CHECK(onsets() == Frames{0, 24'000});
}

}  // namespace kb::test
