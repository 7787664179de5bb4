#pragma once

#include "messages/midi.h"
#include "sequencer/time/Hearing.h"

namespace kb::midi {

// Stamps outgoing messages with the time at which their frame is heard, so that outside gear sounds
// together with the song. Audio thread.
class MidiSender {
 public:
  MidiSender(ReportQueue& reports, const sequencing::Hearing& hearing)
      : reports_(reports), hearing_(hearing) {}

  // Stamps never run backward, or a drop in latency could put a note's end before its start.
  void send(uint32_t port, int frame, std::span<const uint8_t> bytes) noexcept {
    lastSeconds_ = std::max(lastSeconds_, hearing_.secondsOf(frame));
    reports_.push(wire::MidiOut{port, lastSeconds_, bytes});
  }

 private:
  ReportQueue& reports_;
  const sequencing::Hearing& hearing_;
  double lastSeconds_ = 0;
};

}  // namespace kb::midi
