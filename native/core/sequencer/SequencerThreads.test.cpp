#include <doctest/doctest.h>

#include <atomic>
#include <thread>

#include "EngineRig.h"
#include "messages/all.h"

namespace kb::test {

TEST_CASE("tracks are edited, played and removed while another thread renders them") {
  using Bytes = std::vector<uint8_t>;
  using std::vector;
  EngineRig rig;
  rig.send(wire::SetTempo{999}, wire::SetTimeSignature{1, 16}, wire::SetLoop{true, 0, 240},
           wire::SetMidiClock{vector{3u}}, wire::Play{-1});

  // The audio thread is rationed, so that its reports cannot outrun a slow control thread.
  std::atomic<int> blocksAllowed = 0, blocksDone = 0;
  const std::jthread audio([&](const std::stop_token& stop) {
    float left[128], right[128];
    for (; !stop.stop_requested(); std::this_thread::yield()) {
      for (; blocksDone < blocksAllowed; ++blocksDone) {
        rig.engine.render({.output = {left, right}, .frames = 128});
      }
    }
  });
  const auto catchUp = [&] {
    while (blocksDone < blocksAllowed) std::this_thread::yield();
    rig.settle();
  };

  for (int round = 0; round < 20; ++round) {
    const auto [strip, instrument] = rig.addTrack(wire::DeviceKind::kMidiOut);
    rig.send(wire::SetMidiOut{instrument, 2},
             wire::SetMidiInputs{vector{1u}, vector(16, strip), Bytes(16)});
    for (uint8_t edit = 0; edit < 20; ++edit) {
      blocksAllowed += 5;
      rig.send(
          wire::SetPattern{strip, 1, 100, 50, 240, vector{0}, vector{90}, Bytes{edit}, Bytes{100},
                           vector{1.0f}, Bytes{1}, vector{1u}, vector{50}, vector{1.0f},
                           vector{1.0f}, vector{1.0f}},
          wire::SetPatternClips{strip, 0, vector{1u}, vector{0}, vector{240}, vector{0}, Bytes{0}},
          wire::SetLanePoints{strip, 1, vector{0, 99}, vector{0.0f, 1.0f}},
          wire::SetLanes{strip, vector{1u}, vector{1u}, vector{strip}, vector{1u}, vector{-1.0f},
                         vector{1.0f}, Bytes{0}, vector{0.0f}},
          wire::Launch{strip, wire::LaunchSource(edit % 2), edit % 2u},
          wire::MidiIn{1, 0, Bytes{0x90, 60, edit}}, wire::ListEvents{0, 240});
      edit == 10 ? catchUp() : rig.settle();
    }
    rig.send(wire::DestroyNode{instrument}, wire::DestroyNode{strip});
    ++blocksAllowed;
    catchUp();
  }

  std::map<int, int> countsByStatus;
  for (const auto& sent : rig.reported<wire::MidiOut>()) ++countsByStatus[sent.bytes[0]];
  CHECK(countsByStatus[0x90] > 0);
  CHECK(countsByStatus[0x80] == countsByStatus[0x90]);
}

}  // namespace kb::test
