#pragma once

#include "base/Signal.h"
#include "sequencer/time/TempoMap.h"

namespace kb::sequencing {

// Ticks pass in every state: while stopped they drive the arpeggiator alone, and a lead-in counts
// up to the tick where the song starts.
enum class Motion : uint8_t { kStopped, kLeadingIn, kPlaying };

// A part of one block in which ticks pass without a jump. Every whole tick belongs to exactly one
// stretch, which is why no change of tempo or phase can lose or double a note.
struct Stretch {
  enum Entry : uint8_t { kOnward, kWrap, kJump };

  Motion motion = Motion::kStopped;
  Entry entry = kOnward;
  bool onGrid = false;    // Whether its ticks line up with the song's, or with an outside clock's.
  Tick from = 0, to = 0;  // `to` is the first tick after it. At a slow tempo they may be equal.
  Tick leapTicks = 0;     // How far the entry jumped.
  Tick barTicks = 1;
  uint32_t pass = 0;
  int startFrame = 0;
  double steadyOffset = 0;  // Added to a tick, it gives a count that never jumps.
  double zeroFrame = 0;     // Where tick 0 lies, from the block's start.
  const TempoMap* tempos = nullptr;

  int frameOf(Tick tick) const noexcept {
    const int64_t frame = nearest(zeroFrame + tempos->framesAt(tick));
    return static_cast<int>(std::clamp<int64_t>(frame, startFrame, kBlockFrames - 1));
  }

  Stretch before(Tick tick) const noexcept {
    Stretch part = *this;
    part.to = tick;
    return part;
  }

  Stretch enteredAt(Tick tick) const noexcept {
    Stretch part = *this;
    part.entry = kJump;
    part.from = tick;
    part.startFrame = frameOf(tick);
    return part;
  }
};

}  // namespace kb::sequencing
