#include <doctest/doctest.h>

#include <thread>

#include "StandInUnits.h"

namespace kb::test {

TEST_CASE("plug-ins and tracks come and go while another thread renders") {
  HostRig rig;
  rig.addTrack(MixerRig::sine);
  rig.commit();

  std::atomic<bool> playing{true};
  std::atomic<int> blocks{0};
  std::thread audio([&] {
    for (; playing.load(std::memory_order_relaxed);
         blocks.fetch_add(1, std::memory_order_relaxed)) {
      rig.renderBlock();
      std::this_thread::yield();
    }
  });
  const auto letPlay = [&](int count) {
    const int until = blocks.load(std::memory_order_relaxed) + count;
    do {
      rig.commit();
      std::this_thread::yield();
    } while (blocks.load(std::memory_order_relaxed) < until);
  };

  constexpr int kRounds = 40;
  for (int round = 0; round < kRounds; ++round) {
    const Node track = rig.addTrack(MixerRig::noise), slot = rig.addSlot(track);
    rig.attach({.node = slot, .latencyFrames = 50 * round});
    letPlay(round % 4);
    rig.rack.handle(wire::SetUnitLatency{slot, 3000 - 50 * round});
    rig.rack.handle(wire::DetachUnit{slot});
    rig.attach({.node = slot});
    letPlay(round % 7);
    rig.rack.handle(wire::DestroyNode{slot});
    for (const Node node : {slot, track + 1, track}) rig.mixer.handle(wire::DestroyNode{node});
    letPlay(round % 3);
  }
  for (int turn = 0; turn < 20; ++turn) letPlay(5);
  playing = false;
  audio.join();

  CHECK(rig.reported<wire::UnitReleased>().size() == 2 * kRounds);
  CHECK(rig.mixer.strips().size() == 4);
  CHECK(rig.mixer.latencyFrames() == 0);
}

}  // namespace kb::test
