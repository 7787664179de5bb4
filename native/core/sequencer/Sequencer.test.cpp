#include <doctest/doctest.h>

#include <random>
#include <utility>

#include "EngineRig.h"
#include "messages/all.h"
#include "params/Glaze.h"

namespace kb::test {
namespace {

// A looped bar of short Glaze notes, each of which has died away before the next.
struct Beat {
  double rateHz, tempo;
  wire::SetTimeSignature meter;
  std::vector<int32_t> starts;

  int32_t barTicks() const { return meter.timeSigNum * 3840 / meter.timeSigDen; }
  int64_t frameOf(int64_t tick) const { return std::llround(tick * 60 * rateHz / (960 * tempo)); }

  std::vector<float> render(int passes, int bufferFrames) const {
    using params::Glaze;
    EngineRig rig(rateHz, bufferFrames);
    const auto [strip, glaze] = rig.addTrack(wire::DeviceKind::kGlaze);
    for (uint32_t index = 0; index < Glaze::kCount; ++index) {
      const ParamRange& range = Glaze::kRanges[index];
      rig.send(wire::SetParam{glaze, index,
                              index == Glaze::kReleaseMs ? range.min : range.defaultValue});
    }
    const auto each = [this](auto value) { return std::vector(starts.size(), value); };
    rig.send(
        wire::SetPattern{strip, 1, barTicks(), 50, 240, starts, each(20), each(uint8_t{60}),
                         each(uint8_t{100}), each(1.0f), each(uint8_t{1}), each(0u)},
        wire::SetPatternClips{strip, 0, std::vector{1u}, std::vector{0}, std::vector{barTicks()},
                              std::vector{0}, std::vector<uint8_t>{0}},
        wire::SetTempo{tempo}, meter, wire::SetLoop{true, 0, barTicks()}, wire::Play{-1});
    rig.render(static_cast<int>(frameOf(int64_t{passes} * barTicks())) - 1);
    return rig.output[0];
  }
};

std::vector<int64_t> onsetsIn(const std::vector<float>& samples) {
  std::vector<int64_t> onsets;
  for (int64_t frame = 0, lastSound = -100; frame < std::ssize(samples); ++frame) {
    if (samples[frame] != 0 && frame - std::exchange(lastSound, frame) > 50)
      onsets.push_back(frame);
  }
  return onsets;
}

}  // namespace

TEST_CASE("random songs, meters, tempos and rates sound on time, and alike at every buffer size") {
  for (uint32_t seed = 0; seed < 6; ++seed) {
    CAPTURE(seed);
    std::mt19937 random(seed);
    const auto pick = [&](int count) { return static_cast<int>(random() % count); };
    Beat beat{
        pick(2) ? 44'100.0 : 48'000.0, 120 + pick(18'000) / 100.0, {2 + pick(6), 4 << pick(3)}};
    for (int tick = pick(2) * pick(100); tick < beat.barTicks() - 200; tick += 200 + pick(500)) {
      beat.starts.push_back(tick);
    }

    const auto samples = beat.render(2, 128);
    const auto onsets = onsetsIn(samples);
    const int64_t count = std::ssize(beat.starts);
    REQUIRE(std::ssize(onsets) == 2 * count);
    for (int64_t at = 0; at < 2 * count; ++at) {
      CHECK(std::abs(onsets[at] -
                     beat.frameOf(at / count * beat.barTicks() + beat.starts[at % count])) <= 1);
    }
    for (const int bufferFrames : {1, 441, 4096, 2 + pick(2000)})
      CHECK(beat.render(2, bufferFrames) == samples);
  }
}

TEST_CASE("a hundred passes of a loop at 133 BPM sound 400 notes, at any buffer size") {
  const Beat beat{48'000, 133, {4, 4}, {0, 960, 1920, 2880}};
  for (const int bufferFrames : {64, 441, 512}) {
    const auto onsets = onsetsIn(beat.render(100, bufferFrames));
    REQUIRE(onsets.size() == 400);
    CHECK(onsets[4] == 86'617);
    CHECK(onsets[8] == 173'233);
  }
}

}  // namespace kb::test
