#pragma once

#include "messages/live.h"
#include "sequencer/Outlet.h"
#include "sequencer/time/Hearing.h"

namespace kb::sequencing {

// When a live note happens: at the player's own moment, or on a tick of the arpeggiator's grid.
struct When {
  static When onTick(const Stretch& stretch, Tick tick) noexcept {
    return {.frame = stretch.frameOf(tick), .stretch = &stretch, .tick = tick};
  }

  int frame = 0;
  double atSeconds = 0;
  const Stretch* stretch = nullptr;
  Tick tick = 0;
};

// Reports what is played live. Stamps wait for the block's end, when the transport has moved.
// Audio thread.
class PlayedLog {
 public:
  PlayedLog(ReportQueue& reports, const Hearing& hearing) : reports_(reports), hearing_(hearing) {
    entries_.reserve(512);
  }

  void add(wire::Played played, const When& when) noexcept {
    if (entries_.size() == entries_.capacity()) flush();
    played.atSeconds = when.atSeconds;
    if (when.stretch) hearing_.stamp(played, *when.stretch, when.tick);
    entries_.push_back({played, when.stretch != nullptr});
  }

  void flush() noexcept {
    for (auto& [played, isStamped] : entries_) {
      if (!isStamped) hearing_.stamp(played);
      // A flood of controllers must leave room for the notes.
      if (played.kind == wire::PlayedKind::kNoteOn || played.kind == wire::PlayedKind::kNoteOff) {
        reports_.push(played);
      } else {
        reports_.pushIfRoomy(played);
      }
    }
    entries_.clear();
  }

 private:
  struct Entry {
    wire::Played played;
    bool isStamped;
  };

  ReportQueue& reports_;
  const Hearing& hearing_;
  std::vector<Entry> entries_;
};

// An outlet whose notes are reported too, so that what is recorded is what was heard.
class LoggedOutlet {
 public:
  LoggedOutlet(Outlet& outlet, PlayedLog& log) : outlet_(outlet), log_(log) {}

  SoundingNote start(const When& when, uint8_t pitch, int velocity) noexcept {
    const SoundingNote note = outlet_.start(when.frame, pitch, velocity);
    log(wire::PlayedKind::kNoteOn, note, when, {.value = static_cast<float>(velocity)});
    return note;
  }

  void end(const When& when, SoundingNote& note) noexcept {
    if (note.id == 0) return;
    outlet_.end(when.frame, note);
    log(wire::PlayedKind::kNoteOff, note, when, {});
    note = {};
  }

  void express(const When& when, SoundingNote& note, Expression now) noexcept {
    if (note.id == 0 || now == note.expression) return;
    outlet_.express(when.frame, note, now);
    log(wire::PlayedKind::kExpression, note, when,
        {.bend = now.bend, .pressure = now.pressure, .slide = now.slide});
  }

 private:
  void log(wire::PlayedKind kind, const SoundingNote& note, const When& when,
           wire::Played played) noexcept {
    played.kind = kind;
    played.strip = outlet_.strip;
    played.id = note.id;
    played.pitch = note.pitch;
    log_.add(played, when);
  }

  Outlet& outlet_;
  PlayedLog& log_;
};

}  // namespace kb::sequencing
