#pragma once

#include "sequencer/score/Score.h"
#include "sequencer/time/Stretch.h"

namespace kb::sequencing {

// Plays the notes of a track's clips. It remembers each note that it starts, so that each one ends,
// whatever becomes of its pattern. Audio thread.
class NotePlayer {
 public:
  NotePlayer(Outlet& outlet, const Score& score);

  // Ends every note. Those that are held where the song goes on will be started from there.
  void interrupt(int frame) noexcept;
  // For notes that sound on through a jump.
  void shift(Tick ticks) noexcept;
  // After an edit: ends the notes that are gone, and gives the others their new length.
  void review(const Stretch& stretch, PatternClips clips) noexcept;

  void endNotesBefore(Tick tick, const Stretch& stretch) noexcept;
  void play(const Stretch& stretch, PatternClips clips) noexcept;

  // Nothing starts, ends or turns from `tick` until the tick that this gives.
  Tick quietUntil(Tick tick, PatternClips clips) const noexcept;
  bool isGliding() const noexcept { return gliding_; }

 private:
  struct Held {
    SoundingNote note;
    Tick start, end, noteStart;
    std::span<const ExpressionPoint> points;
    bool confirmed = true;
  };

  template <class Visit>
  void forEachHit(const PatternClip& clip, Tick from, Tick to, uint32_t pass,
                  Visit visit) const noexcept;
  template <class Visit>
  void forEachHeldAt(const PatternClip& clip, Tick tick, uint32_t pass, Visit visit) const noexcept;
  void begin(Held held, int velocity, Tick tick, const Stretch& stretch) noexcept;
  void express(Held& held, Tick tick, const Stretch& stretch) noexcept;

  Outlet& outlet_;
  const Score& score_;
  std::vector<Held> held_;
  bool chases_ = false, gliding_ = false;
  Tick nextPointTick_ = kNever;
};

}  // namespace kb::sequencing
