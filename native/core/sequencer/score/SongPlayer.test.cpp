#include <doctest/doctest.h>

#include "SequencerRig.h"

namespace kb::test {

using wire::LaunchSource;

TEST_CASE_FIXTURE(SequencerRig, "four fingers' launches start on one frame of the next bar") {
  int64_t barFrames = kBarFrames;
  SUBCASE("in 4/4") {}
  SUBCASE("in 7/8") {
    send(wire::SetTimeSignature{7, 8});
    barFrames = 84'000;
  }
  start();
  for (uint32_t strip = 1; strip <= 4; ++strip) {
    renderTo(30'000 + 700 * strip);
    setPattern({{}}, {strip, strip, kBarTicks});
    send(wire::Launch{strip, LaunchSource::kPattern, strip});
  }
  renderTo(barFrames + 1000);
  for (uint32_t strip = 1; strip <= 4; ++strip) CHECK(onsets(strip) == Frames{barFrames});
  CHECK(reported<wire::Launched>().at(3).tick == barFrames / kTickFrames);
}

TEST_CASE_FIXTURE(SequencerRig, "launches while stopped start the song, together, on a bar line") {
  send(wire::Seek{kBarTicks + 500});
  for (uint32_t strip = 1; strip <= 4; ++strip) {
    setPattern({{}}, {strip, strip, kBarTicks});
    send(wire::Launch{strip, LaunchSource::kPattern, strip});
    renderTo(700 * strip);
  }
  renderTo(10'000);
  REQUIRE(onsets().size() == 1);
  CHECK(onsets(4) == onsets());
  CHECK(reported<wire::Launched>().at(3).tick == kBarTicks);
  CHECK(transport.playing);
}

TEST_CASE_FIXTURE(SequencerRig, "one pattern takes a track over, until it goes back to the song") {
  setPattern({{0, 2 * kBarTicks, 60}}, {kTrack, 1, 2 * kBarTicks});
  setPattern({{0, 100, 62}}, {kTrack, 2, kBarTicks});
  setPattern({{0, 2 * kBarTicks, 64}}, {kTrack, 3, 2 * kBarTicks});
  setClips({{0, 8 * kBarTicks}});
  start();
  renderTo(1000);
  send(wire::Launch{kTrack, LaunchSource::kPattern, 2},
       wire::Launch{kTrack, LaunchSource::kPattern, 3});
  renderTo(kBarFrames + 1000);
  send(wire::Launch{kTrack, LaunchSource::kSilence});
  renderTo(2 * kBarFrames + 1000);
  send(wire::Launch{kTrack, LaunchSource::kSong});
  renderTo(4 * kBarFrames);
  CHECK(pitches() == std::vector<uint8_t>{60, 64, 60});
  CHECK(onsets() == Frames{0, kBarFrames, 3 * kBarFrames});
  CHECK(ends() == Frames{kBarFrames, 2 * kBarFrames});
}

TEST_CASE_FIXTURE(SequencerRig,
                  "a launched pattern plays whole though the song's loop is shorter") {
  setPattern({{2880, 1920, 60}, {2 * kBarTicks, 240, 62}}, {kTrack, 1, 3 * kBarTicks});
  send(wire::SetLoop{true, 0, kBarTicks}, wire::Play{-1});
  renderTo(1000);
  send(wire::Launch{kTrack, LaunchSource::kPattern, 1});
  renderTo(4 * kBarFrames);
  CHECK(onsets() == Frames{168'000, 3 * kBarFrames});
  CHECK(ends().at(0) == 216'000);
  CHECK(reported<wire::Launched>().size() == 1);
}

TEST_CASE_FIXTURE(SequencerRig, "deleting a launched pattern ends its notes") {
  setPattern({{0, kBarTicks}});
  send(wire::Launch{kTrack, LaunchSource::kPattern, 1});
  renderTo(10'000);
  send(wire::RemovePattern{kTrack, 1});
  renderTo(2 * kBarFrames);
  CHECK(onsets().size() == 1);
  CHECK(heldCount() == 0);
}

}  // namespace kb::test
