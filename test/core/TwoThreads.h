#pragma once

#include <atomic>
#include <cmath>
#include <thread>

#include "EngineRig.h"

namespace kb::test {

// Calls `change(round)` on this thread while another renders. Gives the largest sample, which is
// infinite if any was no number.
template <class Change>
float peakWhileChanging(EngineRig& rig, int rounds, Change change) {
  constexpr int kBlocksPerRound = 6;
  // Relaxed, so that this count does not order the threads and hide a race.
  std::atomic<int> allowed = 0, rendered = 0;
  float peak = 0;
  std::thread audio([&] {
    float out[2][128];
    for (int block = 0; block < rounds * kBlocksPerRound; ++block) {
      while (allowed.load(std::memory_order_relaxed) <= block) std::this_thread::yield();
      const RealtimeScope realtime;
      rig.engine.render({.output = {out[0], out[1]}, .frames = 128});
      for (const float sample : out[0])
        peak = std::isnan(sample) ? INFINITY : std::max(peak, sample);
      rendered.store(block + 1, std::memory_order_relaxed);
    }
  });
  for (int block = 0; block < rounds * kBlocksPerRound; ++block) {
    allowed.store(block + 1, std::memory_order_relaxed);
    if (block % kBlocksPerRound == 0) change(block / kBlocksPerRound);
    do rig.settle();
    while (rendered.load(std::memory_order_relaxed) <= block);
  }
  audio.join();
  return peak;
}

}  // namespace kb::test
