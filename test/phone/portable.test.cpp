#include <doctest/doctest.h>

#include <latch>
#include <thread>

#include "plugins/HostTime.h"
#include "portable/MidiWords.h"
#include "portable/UnitShelf.h"

namespace kb::phone {

TEST_CASE("MIDI messages survive the trip through CoreMIDI's words") {
  using Message = std::vector<uint8_t>;
  for (const Message& message : {Message{0x93, 60, 100}, {0xD0, 5}, {0xF8}, {0xF2, 16, 1}}) {
    CHECK(wordsToBytes(std::array{messageToWord(message)}) == message);
  }
  CHECK(messageToWord(Message{0x93, 60, 100}) == 0x20933C64);
  // The second word of a system exclusive packet can look like a note.
  CHECK(wordsToBytes(std::array<uint32_t, 3>{0x30067E7F, 0x20903C64, 0x20B04A7F}) ==
        Message{0xB0, 74, 127});
}

TEST_CASE("a plug-in is told its place in quarter notes, also in 7/8") {
  const HostTime time({.tempoBpm = 120, .tick = 3360 + 720, .timeSigNum = 7, .timeSigDen = 8},
                      48'000);
  CHECK(time.quarters == 4.25);
  CHECK(time.barStartQuarters == 3.5);
  CHECK(time.framesToNextQuarter == 18'000);
  CHECK(time.songFrame == 102'000);
}

TEST_CASE("a unit that never returns is named once, and an idle one never") {
  struct Stuck final : Unit {
    UnitResult render(const UnitBlock&) noexcept override {
      entered.count_down();
      freed.wait();
      return {};
    }
    std::latch entered{1}, freed{1};
  };
  UnitShelf shelf;
  auto owned = std::make_unique<Stuck>();
  Stuck& stuck = *owned;
  shelf.add(1, std::make_unique<Stuck>(), false);
  shelf.add(2, std::move(owned), false);
  std::thread audio([unit = shelf.find(2)] { unit->render({.transport = {}}); });
  stuck.entered.wait();

  std::vector<uint32_t> named;
  for (int second = 0; second < 20; ++second)
    std::ranges::copy(shelf.findHung(), std::back_inserter(named));
  stuck.freed.count_down();
  audio.join();
  CHECK(named == std::vector<uint32_t>{2});
}

}  // namespace kb::phone
