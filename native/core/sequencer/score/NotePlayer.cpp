#include "sequencer/score/NotePlayer.h"

#include <utility>

#include "sequencer/Dice.h"
#include "sequencer/score/Between.h"

namespace kb::sequencing {

// Past this many notes at once on a track, the oldest gives way.
constexpr size_t kMaxHeldNotes = 256;

NotePlayer::NotePlayer(Outlet& outlet, const Score& score) : outlet_(outlet), score_(score) {
  held_.reserve(kMaxHeldNotes);
}

// Chance goes by the note's place in the song, and so knows nothing of clips or their splits.
template <class Visit>
void NotePlayer::forEachHit(const PatternClip& clip, Tick from, Tick to, uint32_t pass,
                            Visit visit) const noexcept {
  clip.forEachHit(from, to, [&](const Hit& hit, Tick repeat) {
    const Tick noteStart = repeat + hit.noteStart;
    if (hit.chance < 1 && rollDice({score_.chanceSeed, pass, noteStart, hit.pitch}) >= hit.chance) {
      return;
    }
    const Tick end = std::min(repeat + hit.end, clip.soundsUntil);
    visit(Held{{.pitch = hit.pitch}, repeat + hit.start, end, noteStart, hit.points}, hit.velocity);
  });
}

template <class Visit>
void NotePlayer::forEachHeldAt(const PatternClip& last, Tick tick, uint32_t pass,
                               Visit visit) const noexcept {
  const PatternClip* clip = &last;
  while (clip->continues) --clip;
  for (; clip <= &last; ++clip) {
    const Tick from = std::max(tick - clip->pattern->longestHitTicks,
                               clip->continues ? clip->start : clip->origin);
    forEachHit(*clip, from, std::min(tick, clip->end), pass, [&](const Held& held, int velocity) {
      if (held.end > tick) visit(held, velocity);
    });
  }
}

void NotePlayer::interrupt(int frame) noexcept {
  for (const Held& held : held_) outlet_.end(frame, held.note);
  held_.clear();
  chases_ = true;
}

void NotePlayer::shift(Tick ticks) noexcept {
  for (Held& held : held_) {
    held.start += ticks;
    held.end += ticks;
    held.noteStart += ticks;
  }
}

void NotePlayer::review(const Stretch& stretch, PatternClips clips) noexcept {
  if (held_.empty()) return;
  for (Held& held : held_) held.confirmed = false;
  const PatternClips ahead = clipsEndingAfter(clips, stretch.from);
  // A clip that begins on this very tick starts its own held notes.
  if (!ahead.empty() && (ahead.front().start < stretch.from || ahead.front().continues)) {
    forEachHeldAt(ahead.front(), stretch.from, stretch.pass, [&](Held edited, int) {
      const auto same = std::ranges::find_if(held_, [&](const Held& held) {
        return !held.confirmed && held.start == edited.start &&
               held.note.pitch == edited.note.pitch;
      });
      if (same == held_.end()) return;
      edited.note = same->note;
      *same = edited;
    });
  }
  std::erase_if(held_, [&](const Held& held) {
    if (!held.confirmed) outlet_.end(stretch.startFrame, held.note);
    return !held.confirmed;
  });
}

void NotePlayer::endNotesBefore(Tick tick, const Stretch& stretch) noexcept {
  std::erase_if(held_, [&](const Held& held) {
    if (held.end < tick) outlet_.end(stretch.frameOf(held.end), held.note);
    return held.end < tick;
  });
}

void NotePlayer::begin(Held held, int velocity, Tick tick, const Stretch& stretch) noexcept {
  const int frame = stretch.frameOf(tick);
  endNotesBefore(tick + 1, stretch);
  if (held_.size() == kMaxHeldNotes) {
    outlet_.end(frame, held_.front().note);
    held_.erase(held_.begin());
  }
  held.note = outlet_.start(frame, held.note.pitch, velocity);
  express(held, tick, stretch);
  held_.push_back(held);
}

void NotePlayer::express(Held& held, Tick tick, const Stretch& stretch) noexcept {
  if (held.points.empty()) return;
  const Between between(held.points, tick - held.noteStart);
  const Expression &from = between.before.value, &to = between.after.value;
  outlet_.express(stretch.frameOf(tick), held.note,
                  {between.blend(from.bend, to.bend), between.blend(from.pressure, to.pressure),
                   between.blend(from.slide, to.slide)});
  gliding_ = gliding_ || from != to;
  nextPointTick_ = std::min(nextPointTick_, held.noteStart + between.nextPointTick);
}

void NotePlayer::play(const Stretch& stretch, PatternClips clips) noexcept {
  const bool chases = std::exchange(chases_, false);
  for (const PatternClip& clip : clipsEndingAfter(clips, stretch.from)) {
    if (clip.start >= stretch.to) break;
    const Tick from = std::max(stretch.from, clip.start);
    if ((chases && from == stretch.from) || (from == clip.start && !clip.continues)) {
      forEachHeldAt(clip, from, stretch.pass, [&](const Held& held, int velocity) {
        if (!score_.oneShots[held.note.pitch % kPitchCount]) begin(held, velocity, from, stretch);
      });
    }
    forEachHit(clip, from, std::min(stretch.to, clip.end), stretch.pass,
               [&](const Held& held, int velocity) { begin(held, velocity, held.start, stretch); });
  }
  endNotesBefore(stretch.to, stretch);

  gliding_ = false;
  nextPointTick_ = kNever;
  for (Held& held : held_) express(held, stretch.to - 1, stretch);
}

Tick NotePlayer::quietUntil(Tick tick, PatternClips clips) const noexcept {
  const PatternClips ahead = clipsEndingAfter(clips, tick);
  Tick until = std::min(nextPointTick_, ahead.empty() ? kNever : ahead.front().quietUntil(tick));
  for (const Held& held : held_) until = std::min(until, held.end);
  return until;
}

}  // namespace kb::sequencing
