#include "messages/sampler.h"

#include <doctest/doctest.h>

#include <atomic>
#include <random>
#include <thread>

#include "EngineRig.h"
#include "SoundFiles.h"
#include "messages/live.h"
#include "params/Pad.h"

namespace kb::test {

using params::Pad;

TEST_CASE("a pad sounds the same whether or not it was prepared at its pitch") {
  for (const bool reverse : {false, true}) {
    const auto played = [reverse](float preparedSemis) {
      EngineRig rig;
      rig.files.bytes[1] = toneWav(30'000, 2);
      const auto [strip, kit] = rig.addTrack(wire::DeviceKind::kDrum);
      rig.send(wire::SetPad{kit, 36, 1, 0.1, 0.9, preparedSemis, -1, reverse, true},
               wire::SetParam{kit, 36 * Pad::kCount + Pad::kPitchSemis, 3.5f},
               wire::TriggerPad{strip, 36, 127, 0.1});
      rig.render(24'000);
      return rig.output[1];
    };
    const auto prepared = played(3.5f), live = played(0);
    CHECK(*std::ranges::max_element(live) == doctest::Approx(0.1).epsilon(1e-3));
    CHECK(std::ranges::equal(prepared, live,
                             [](float a, float b) { return std::abs(a - b) < 1e-6; }));
  }
}

TEST_CASE("pads change on one thread while another plays them, with no use of the heap there") {
  EngineRig rig;
  for (uint32_t file = 1; file <= 4; ++file) {
    rig.files.bytes[file] = toneWav(1 << (4 * file - 2), 1 + static_cast<int>(file % 2));
  }
  const auto [strip, kit] = rig.addTrack(wire::DeviceKind::kDrum);

  std::atomic<int> blocks = 0;
  float peak = 0;
  std::jthread audio([&](const std::stop_token& stop) {
    float out[2][128];
    for (; !stop.stop_requested(); std::this_thread::yield()) {
      const RealtimeScope realtime;
      rig.engine.render({.output = {out[0], out[1]}, .frames = 128});
      for (const float sample : out[0])
        peak = std::isfinite(sample) ? std::max(peak, sample) : 1e9f;
      blocks.fetch_add(1, std::memory_order_relaxed);
    }
  });

  std::mt19937 random(1);
  const auto upTo = [&](uint32_t count) { return static_cast<uint32_t>(random() % count); };
  for (int round = 0; round < 400; ++round) {
    const uint32_t note = 36 + upTo(3), param = upTo(Pad::kCount);
    rig.send(wire::SetPad{kit, note, upTo(6), upTo(3) / 3.0, 1 - upTo(3) / 3.0,
                          static_cast<float>(upTo(2)), static_cast<int>(upTo(8)) - 6, upTo(2) == 0,
                          upTo(2) == 0},
             wire::SetParam{kit, note * Pad::kCount + param,
                            Pad::kRanges[param].valueAt(static_cast<float>(upTo(3)) / 2)},
             wire::TriggerPad{strip, note, 127, 0.01});
    rig.settle();
    while (blocks.load(std::memory_order_relaxed) <= round) std::this_thread::yield();
  }
  audio.request_stop();
  audio.join();
  CHECK(peak > 0);
  CHECK(peak < 100);
}

}  // namespace kb::test
