#pragma once

#include "base/SpscRing.h"
#include "base/Wire.h"

namespace kb {

// Carries messages from the audio thread toward JavaScript.
class ReportQueue {
 public:
  // Audio thread. For what must arrive, such as a played note. False if there was no room.
  template <class Message>
  bool push(const Message& message) noexcept {
    return pushLeaving(0, message);
  }

  // Audio thread. For what the next report replaces, such as meters. It never takes the half of the
  // queue that is kept for the others.
  template <class Message>
  void pushIfRoomy(const Message& message) noexcept {
    pushLeaving(ring_.capacity() / 2, message);
  }

  // Control thread.
  void drainInto(wire::Batch& batch) {
    ring_.drain([&](wire::Cell cell) { batch.addCell(cell); });
  }

 private:
  template <class Message>
  bool pushLeaving(size_t freeCells, const Message& message) noexcept {
    if (ring_.room() < wire::cellCount(message) + freeCells) return false;
    wire::encode(message, [this](wire::Cell cell) { ring_.stage(cell); });
    ring_.publish();
    return true;
  }

  SpscRing<wire::Cell> ring_{1 << 17};
};

}  // namespace kb
