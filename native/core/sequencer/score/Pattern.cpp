#include "sequencer/score/Pattern.h"

#include <algorithm>

namespace kb::sequencing {

// Swing stretches the first step of each pair and squeezes the second, so notes off the grid keep
// their order. A pair that the pattern's end cuts short stays straight.
static Tick swung(Tick tick, const wire::SetPattern& pattern) {
  const Tick step = pattern.swingTicks;
  if (step <= 0) return tick;
  const Tick pairStart = floorTo(tick, 2 * step);
  if (pairStart + 2 * step > pattern.lengthTicks) return tick;
  const Tick fromEdge = step - std::abs(tick - pairStart - step);
  return tick + nearest(fromEdge * (pattern.swingPercent - 50) / 50);
}

Pattern::Pattern(const wire::SetPattern& message)
    : number(message.pattern), lengthTicks(std::max(message.lengthTicks, 1)) {
  points.reserve(message.pointTicks.size());
  for (size_t at = 0; at < message.pointTicks.size(); ++at) {
    points.push_back(
        {message.pointTicks[at], {message.bends[at], message.pressures[at], message.slides[at]}});
  }

  hits.reserve(message.startTicks.size());
  std::span<const ExpressionPoint> pointsLeft = points;
  for (size_t at = 0; at < message.startTicks.size(); ++at) {
    const Tick storedStart = message.startTicks[at];
    const Tick start = swung(storedStart, message);
    const Tick end =
        std::min<Tick>(swung(storedStart + message.durationTicks[at], message), INT32_MAX);
    const Tick ticks = std::max<Tick>(end - start, 1);
    const Tick parts = std::clamp<Tick>(message.ratchets[at], 1, ticks);
    const auto edge = [&](Tick part) {
      return static_cast<int32_t>(start + (2 * ticks * part + parts) / (2 * parts));
    };
    for (Tick part = 0; part < parts && edge(part) < lengthTicks; ++part) {
      hits.push_back({edge(part), edge(part + 1), edge(0), message.pitches[at],
                      message.velocities[at], message.chances[at],
                      pointsLeft.first(message.pointCounts[at])});
      longestHitTicks = std::max<Tick>(longestHitTicks, hits.back().end - hits.back().start);
    }
    pointsLeft = pointsLeft.subspan(message.pointCounts[at]);
  }
  if (!std::ranges::is_sorted(hits, {}, &Hit::start))
    std::ranges::stable_sort(hits, {}, &Hit::start);
}

}  // namespace kb::sequencing
