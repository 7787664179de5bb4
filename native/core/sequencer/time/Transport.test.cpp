#include <doctest/doctest.h>

#include "EngineRig.h"
#include "SequencerRig.h"

namespace kb::test {
namespace {

struct Click {
  int64_t frame;
  float level;
};

std::vector<Click> clicksIn(const std::vector<float>& samples) {
  std::vector<Click> clicks;
  for (int64_t frame = 0; frame < std::ssize(samples); ++frame) {
    if (samples[frame] == 0) continue;
    clicks.push_back({frame, samples[frame]});
    frame += 4000;
  }
  return clicks;
}

const std::vector<SequencerRig::Note> kQuarters = {
    {0, 960, 60}, {960, 960, 62}, {1920, 960, 64}, {2880, 960, 65}};

}  // namespace

TEST_CASE("a loop plays its first note on every pass, and does not drift") {
  SequencerRig rig;
  rig.setPattern(kQuarters);
  rig.setClips({{}});
  rig.send(wire::SetTempo{133}, wire::SetLoop{true, 0, kBarTicks});
  rig.start();
  rig.renderTo(8'661'000);
  rig.send(wire::Stop{});
  rig.renderTo(8'662'000);

  const Frames onsets = rig.onsets();
  REQUIRE(onsets.size() == 400);
  CHECK(onsets[4] == 86'617);
  CHECK(onsets[8] == 173'233);
  CHECK(onsets[396] == 8'575'038);
  CHECK(rig.ends().size() == 400);
  CHECK(rig.heldCount() == 0);
}

TEST_CASE("the thousandth quarter at 133 BPM is on its exact frame") {
  SequencerRig rig;
  rig.setPattern(kQuarters);
  rig.setClips({{0, 251 * kBarTicks}});
  rig.send(wire::SetTempo{133}, wire::Play{251 * kBarTicks});
  rig.renderTo(22'000'000);
  REQUIRE(rig.onsets().size() == 1004);
  CHECK(rig.onsets()[1000] == 21'654'135);
}

TEST_CASE("stepped tempo changes move the notes after them") {
  SequencerRig rig;
  rig.setPattern(kQuarters);
  rig.setClips({{}});
  rig.send(wire::SetTempo{120, std::vector{960.0, 2400.0}, std::vector{60.0, 240.0}});
  rig.start();
  rig.renderTo(200'000);
  CHECK(rig.onsets() == Frames{0, 24'000, 72'000, 102'000});
}

TEST_CASE("a tempo that is dragged while playing loses and doubles no note") {
  SequencerRig rig;
  rig.setPattern({{0, 1, 60}, {1, 1, 61}, {2, 1, 62}}, {SequencerRig::kTrack, 1, 3});
  rig.setClips({{}});
  rig.start();
  for (int block = 1; block < 1000; ++block) {
    rig.send(wire::SetTempo{1 + 998 * sequencing::rollDice({block})});
    rig.renderTo(block * kBlockFrames);
  }
  const auto pitches = rig.pitches();
  REQUIRE(pitches.size() == kBarTicks);
  for (size_t at = 0; at < pitches.size(); ++at) REQUIRE(pitches[at] == 60 + at % 3);
}

TEST_CASE("playing to an end ignores the loop, and releases the notes there") {
  SequencerRig rig;
  rig.setPattern({{0, kBarTicks}});
  rig.setClips({{0, 4 * kBarTicks}});
  rig.send(wire::SetLoop{true, 0, kBarTicks}, wire::Play{1.5 * kBarTicks});
  rig.renderTo(3 * kBarFrames);
  CHECK(rig.onsets() == Frames{0, kBarFrames});
  CHECK(rig.ends() == Frames{kBarFrames, 144'000});
  CHECK_FALSE(rig.transport.playing);
}

TEST_CASE("a loop that shrinks behind the playhead fetches it at the next bar line") {
  SequencerRig rig;
  rig.setPattern({{}});
  rig.setClips({{}});
  rig.send(wire::SetLoop{true, 0, 8 * kBarTicks}, wire::Play{-1});
  rig.renderTo(2 * kBarFrames + 5000);
  rig.send(wire::SetLoop{true, 0, kBarTicks});
  rig.renderTo(4 * kBarFrames + 5000);
  CHECK(rig.onsets() == Frames{0, 3 * kBarFrames, 4 * kBarFrames});
}

TEST_CASE("the block in which the loop wraps has a span of song on each side") {
  SequencerRig rig;
  rig.send(wire::SetTempo{133}, wire::SetLoop{true, 0, kBarTicks}, wire::Play{-1});
  rig.renderTo(86'617);
  REQUIRE(rig.transport.spans.size() == 2);
  CHECK(rig.transport.spans[0].songFrame + rig.transport.spans[0].frames == 86'617);
  CHECK(rig.transport.spans[1].blockFrame == 86'617 % kBlockFrames);
  CHECK(rig.transport.spans[1].songFrame == 0);
}

TEST_CASE("the metronome counts eighths in 7/8 and accents the first, at any buffer size") {
  for (const int bufferFrames : {1, 128, 441, 4096}) {
    EngineRig rig(48'000, bufferFrames);
    rig.send(wire::SetTimeSignature{7, 8}, wire::SetMetronome{true, 0}, wire::Play{-1});
    rig.render(3 * 84'000);
    const auto clicks = clicksIn(rig.output[0]);
    REQUIRE(clicks.size() == 21);
    for (int at = 0; at < 21; ++at) {
      CHECK(clicks[at].frame == at * 12'000);
      CHECK((clicks[at].level > 0.5) == (at % 7 == 0));
    }
  }
}

TEST_CASE("a count-in clicks at the metronome's level though that is off, and then stops") {
  EngineRig rig;
  rig.send(wire::SetMetronome{false, -20}, wire::CountIn{1}, wire::Play{-1});
  rig.render(2 * kBarFrames);
  const auto clicks = clicksIn(rig.output[1]);
  REQUIRE(clicks.size() == 4);
  CHECK(clicks[0].level == doctest::Approx(0.07));
  CHECK(rig.reported<wire::Position>().front().countingIn);
  CHECK(rig.reported<wire::Position>().front().tick < -3700);
  CHECK_FALSE(rig.reported<wire::Position>().back().countingIn);
}

TEST_CASE("the song starts where it rested when the count-in is over") {
  SequencerRig rig;
  rig.setPattern(kQuarters);
  rig.setClips({{0, 2 * kBarTicks}});
  rig.send(wire::Seek{kBarTicks + 960}, wire::CountIn{2}, wire::Play{-1});
  rig.renderTo(4 * kBarFrames);
  CHECK(rig.onsets() == Frames{192'000, 216'000, 240'000});
}

TEST_CASE("the playhead shows what is heard, also just after the loop has wrapped") {
  SequencerRig rig;
  rig.mixerFrames = 1000;
  rig.outputFrames = 4000;
  rig.send(wire::SetDeviceLatency{4000}, wire::SetLoop{true, 0, kBarTicks}, wire::Play{-1});
  const int64_t reportFrame = 63 * 12 * kBlockFrames;
  rig.renderTo(reportFrame + 1);
  REQUIRE(reportFrame > kBarFrames);
  const auto position = rig.reported<wire::Position>().back();
  CHECK(position.tick == doctest::Approx((reportFrame - 5000.0) / kTickFrames));
  CHECK(position.pass == 0);
}

}  // namespace kb::test
