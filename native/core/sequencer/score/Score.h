#pragma once

#include <algorithm>
#include <map>
#include <memory>

#include "sequencer/score/Pattern.h"

namespace kb::sequencing {

// A pattern laid along the song, repeating from `origin` and heard from `start` to `end`.
struct PatternClip {
  const Pattern* pattern = nullptr;
  Tick origin = 0, start = 0, end = kNever;
  Tick soundsUntil = kNever;  // The end of the last clip that continues it.
  bool continues = false;     // Whether it continues the clip before it.

  // Calls `visit(hit, repeatStart)` for the hits that start in a range of the song's ticks.
  template <class Visit>
  void forEachHit(Tick from, Tick to, Visit visit) const noexcept {
    for (Tick repeat = repeatStartAt(from); repeat < to; repeat += pattern->lengthTicks) {
      for (const Hit& hit : hitsFrom(from - repeat)) {
        if (repeat + hit.start >= to) return;
        visit(hit, repeat);
      }
    }
  }

  // No hit starts from `tick` until the tick that this gives.
  Tick quietUntil(Tick tick) const noexcept {
    if (tick <= start) return start;
    const Tick repeat = repeatStartAt(tick);
    const auto hits = hitsFrom(tick - repeat);
    return std::min(end, repeat + (hits.empty() ? pattern->lengthTicks : hits.front().start));
  }

  Tick repeatStartAt(Tick tick) const noexcept {
    return origin + floorTo(tick - origin, pattern->lengthTicks);
  }

  std::span<const Hit> hitsFrom(Tick patternTick) const noexcept {
    return {std::ranges::lower_bound(pattern->hits, patternTick, {}, &Hit::start),
            pattern->hits.end()};
  }
};

// In order, with no overlap.
using PatternClips = std::span<const PatternClip>;

inline PatternClips clipsEndingAfter(PatternClips clips, Tick tick) noexcept {
  return {std::ranges::upper_bound(clips, tick, {}, &PatternClip::end), clips.end()};
}

// All the notes of one track. It is built on the control thread and never changed.
struct Score {
  std::map<uint32_t, std::shared_ptr<const Pattern>> patterns;
  std::vector<PatternClip> clips;
  std::bitset<kPitchCount> oneShots;
  uint32_t chanceSeed = 0;

  const Pattern* pattern(uint32_t number) const noexcept {
    const auto found = patterns.find(number);
    return found == patterns.end() ? nullptr : found->second.get();
  }
};

}  // namespace kb::sequencing
