#pragma once

#include "midi/MidiSender.h"

namespace kb::midi {

// Sends clock, start, stop and song position. The pulses go on while the song is stopped, so that
// outside gear already has the tempo when it starts. Audio thread.
class MidiClock {
 public:
  struct Port {
    uint32_t number;
    bool runs = false;
  };

  explicit MidiClock(const MidiSender& sender) : sender_(sender) {}

  void swapPorts(std::vector<Port>& ports) noexcept {
    ports_.swap(ports);
    for (Port& old : ports) {
      const auto kept = std::ranges::find(ports_, old.number, &Port::number);
      if (kept == ports_.end()) {
        stop(old, 0);
      } else {
        *kept = old;
      }
    }
  }

  void play(const sequencing::Stretch& stretch) noexcept {
    if (ports_.empty()) return;
    if (stretch.entry != sequencing::Stretch::kOnward) {
      for (Port& port : ports_) stop(port, stretch.startFrame);
    }
    for (Tick tick = sequencing::ceilTo(stretch.from, kPulseTicks); tick < stretch.to;
         tick += kPulseTicks) {
      const int frame = stretch.frameOf(tick);
      // A position counts sixteenths, so gear can only join on one.
      const bool canStart =
          stretch.motion == sequencing::Motion::kPlaying && tick % kSixteenthTicks == 0;
      for (Port& port : ports_) {
        if (canStart && !port.runs) start(port, frame, tick / kSixteenthTicks);
        sender_.send(port.number, frame, std::array{kPulse});
      }
    }
  }

 private:
  using Tick = sequencing::Tick;

  static constexpr Tick kPulseTicks = kTicksPerQuarter / 24, kSixteenthTicks = kTicksPerQuarter / 4;
  static constexpr uint8_t kPosition = 0xF2, kPulse = 0xF8, kStart = 0xFA, kContinue = 0xFB,
                           kStop = 0xFC;

  void start(Port& port, int frame, Tick sixteenths) noexcept {
    const uint8_t low = sixteenths & 0x7F, high = sixteenths >> 7 & 0x7F;
    sender_.send(port.number, frame, std::array{kPosition, low, high});
    sender_.send(port.number, frame, std::array{sixteenths == 0 ? kStart : kContinue});
    port.runs = true;
  }

  void stop(Port& port, int frame) noexcept {
    if (std::exchange(port.runs, false)) sender_.send(port.number, frame, std::array{kStop});
  }

  MidiSender sender_;
  std::vector<Port> ports_;
};

}  // namespace kb::midi
