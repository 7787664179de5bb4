#pragma once

#include <vector>

#include "messages/score.h"
#include "sequencer/Outlet.h"
#include "sequencer/time/Ticks.h"

namespace kb::sequencing {

struct ExpressionPoint {
  int32_t tick;  // From the note's start.
  Expression value;
};

// A note, or one of the parts that a ratchet cuts it into, where swing puts it.
struct Hit {
  int32_t start, end;
  int32_t noteStart;
  uint8_t pitch, velocity;
  float chance;
  std::span<const ExpressionPoint> points;
};

// A pattern as it is played. It is built on the control thread and never changed.
struct Pattern {
  explicit Pattern(const wire::SetPattern& message);
  Pattern(const Pattern&) = delete;

  const uint32_t number;
  const Tick lengthTicks;
  Tick longestHitTicks = 0;
  std::vector<Hit> hits;  // In order of start, all before the pattern's end.
  std::vector<ExpressionPoint> points;
};

}  // namespace kb::sequencing
