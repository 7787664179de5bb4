#include <doctest/doctest.h>

#include "SequencerRig.h"

namespace kb::test {
namespace {

// One parameter that runs from 0 to 100, is stored as 7, and has a song lane and a pattern lane.
struct LaneRig : SequencerRig {
  static constexpr uint32_t kSongLane = 1, kPatternLane = 2;

  LaneRig() {
    setPattern({}, {kTrack, 1, 960});
    aimAt(0, 7);
  }

  void aimAt(uint32_t index, float stored) {
    using Numbers = std::vector<uint32_t>;
    using Floats = std::vector<float>;
    send(wire::SetLanes{kTrack, Numbers{kSongLane, kPatternLane}, Numbers{0, 1}, Numbers(2, kTrack),
                        Numbers(2, index), Floats(2, 0), Floats(2, 100), std::vector<uint8_t>(2),
                        Floats(2, stored)});
  }

  void draw(uint32_t lane, const std::vector<int32_t>& ticks, const std::vector<float>& values) {
    send(wire::SetLanePoints{kTrack, lane, ticks, values});
  }

  // Plays on to a tick, and gives the value there to the nearest whole number.
  long valueAt(int tick) {
    renderTo(tick * kTickFrames + 1);
    return moved.empty() ? 7 : std::lround(moved.back().value);
  }
};

}  // namespace

TEST_CASE_FIXTURE(LaneRig, "a song lane moves in straight lines, and holds its ends") {
  draw(kSongLane, {1000, 2000}, {0.2f, 1});
  start();
  CHECK(valueAt(0) == 20);
  CHECK(valueAt(1500) == 60);
  CHECK(valueAt(9000) == 100);
}

TEST_CASE_FIXTURE(LaneRig, "a start partway has the lane's value from its first frame") {
  draw(kSongLane, {0, 2000}, {0, 1});
  send(wire::Seek{500}, wire::Play{-1});
  renderTo(1);
  CHECK(moved.at(0).value == 25);
  CHECK(moved.at(0).at == 0);
}

TEST_CASE_FIXTURE(LaneRig, "a step lands on its own frame, and a flat lane sends nothing") {
  draw(kSongLane, {1001, 1001}, {0, 1});
  start();
  renderTo(kBarFrames);
  CHECK(column(moved, &Moved::at) == Frames{0, 25'025});
}

TEST_CASE_FIXTURE(LaneRig, "a pattern's lane repeats in its clip, with the stored value outside") {
  setClips({{960, 2880}});
  draw(kPatternLane, {0, 480, 480}, {0.3f, 0.3f, 0.9f});
  start();
  CHECK(valueAt(500) == 7);
  CHECK(valueAt(1000) == 30);
  CHECK(valueAt(1500) == 90);
  CHECK(valueAt(2000) == 30);
  CHECK(valueAt(3000) == 7);
  CHECK(reported<wire::AutomatedValues>().back().values.empty());
}

TEST_CASE_FIXTURE(LaneRig, "the song's lane wins only where it has points") {
  setClips({{}});
  draw(kPatternLane, {0}, {0.3f});
  draw(kSongLane, {1000, 2000}, {0.8f, 0.8f});
  start();
  CHECK(valueAt(900) == 30);
  CHECK(valueAt(1500) == 80);
  CHECK(valueAt(2100) == 30);
  CHECK(valueAt(4000) == 80);
}

TEST_CASE_FIXTURE(LaneRig, "a touch overrides the lane until it is released") {
  draw(kSongLane, {0, 10'000}, {0, 1});
  start();
  CHECK(valueAt(1000) == 10);
  CHECK(reported<wire::AutomatedValues>().back().values[0] == doctest::Approx(10).epsilon(0.1));
  send(wire::TouchParam{kTrack, 0, true});
  CHECK(valueAt(3000) == 10);
  CHECK(reported<wire::AutomatedValues>().back().values.empty());
  send(wire::TouchParam{kTrack, 0, false});
  CHECK(valueAt(3010) == 30);
}

TEST_CASE_FIXTURE(LaneRig, "a flat lane takes its parameter back from a change of stored value") {
  draw(kSongLane, {0}, {0.5f});
  start();
  renderTo(1000);
  moved.clear();
  send(wire::SetParam{kTrack, 0, 9});
  CHECK(valueAt(100) == 50);
}

TEST_CASE_FIXTURE(LaneRig, "a value stays through a stop, until a note is played") {
  draw(kSongLane, {0}, {0.5f});
  start();
  renderTo(1000);
  send(wire::Stop{});
  CHECK(valueAt(1000) == 50);
  press(60);
  CHECK(valueAt(1010) == 7);
}

TEST_CASE_FIXTURE(LaneRig, "a sustain lane's pedal lifts at each wrap, and at a stop") {
  aimAt(params::Strip::kCount + 64, 0);
  draw(kSongLane, {0}, {1});
  send(wire::SetLoop{true, 0, kBarTicks}, wire::Play{-1});
  renderTo(kBarFrames + 1000);
  send(wire::Stop{});
  renderTo(kBarFrames + 2000);
  CHECK(column(moved, &Moved::value) == std::vector<float>{100, 0, 100, 0});
}

}  // namespace kb::test
