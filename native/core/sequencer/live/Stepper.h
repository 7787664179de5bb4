#pragma once

#include <optional>

#include "sequencer/Dice.h"
#include "sequencer/live/PlayedLog.h"

namespace kb::sequencing {

inline constexpr size_t kMaxLiveKeys = 128;

// A key that a finger, the pedal or the latch holds.
struct LiveKey {
  uint32_t id = 0;
  uint8_t pitch = 0, velocity = 0;
  bool isDown = true;
  bool awaitsStep = false;  // A tap between two steps still sounds on the next.
  std::optional<Expression> expression;
  SoundingNote note;
};

// The arpeggiator and the repeater: turns held keys into notes on a grid. That is the song's grid
// while it plays; otherwise the first key starts one. Audio thread.
class Stepper {
 public:
  explicit Stepper(LoggedOutlet& outlet) : outlet_(outlet) { notes_.reserve(kMaxLiveKeys); }

  void set(const wire::SetStepper& settings) noexcept { settings_ = settings; }
  bool isOn() const noexcept { return settings_.mode != wire::StepMode::kOff; }
  bool latches() const noexcept { return isOn() && settings_.latch; }
  bool isSounding() const noexcept { return !notes_.empty(); }
  void restart() noexcept { stepCount_ = 0; }

  void express(const LiveKey& key, const When& when) noexcept {
    for (auto& [keyId, note] : notes_) {
      if (keyId == key.id && key.expression) outlet_.express(when, note, *key.expression);
    }
  }

  void endNotes(const When& when) noexcept {
    for (auto& [keyId, note] : notes_) outlet_.end(when, note);
    notes_.clear();
  }

  // The keys are in order of pitch. True if a step was played.
  bool play(const Stretch& stretch, std::span<const LiveKey> keys) noexcept {
    const int64_t countBefore = stepCount_;
    gateEnd_ += stretch.leapTicks;
    if (isOn() && !keys.empty()) {
      const Tick step = std::max(settings_.stepTicks, 1);
      if (stretch.onGrid || stepCount_ == 0) gridOrigin_ = stretch.onGrid ? 0 : stretch.from;
      for (Tick tick = gridOrigin_ + ceilTo(stretch.from - gridOrigin_, step); tick < stretch.to;
           tick += step) {
        endNotes(When::onTick(stretch, std::min(gateEnd_, tick)));
        playStep(When::onTick(stretch, tick), keys);
        gateEnd_ = tick + std::clamp<Tick>(nearest(step * settings_.gate), 1, step);
        ++stepCount_;
      }
    }
    if (gateEnd_ < stretch.to) endNotes(When::onTick(stretch, gateEnd_));
    return stepCount_ != countBefore;
  }

 private:
  struct SteppedNote {
    uint32_t keyId;
    SoundingNote note;
  };

  void playStep(const When& when, std::span<const LiveKey> keys) noexcept {
    if (settings_.mode == wire::StepMode::kRepeat) {
      for (const LiveKey& key : keys) strike(when, key, 0);
      return;
    }
    const int64_t count = std::ssize(keys);
    const int64_t rung = chooseRung(count * std::max(settings_.octaves, 1), when.tick);
    strike(when, keys[rung % count], static_cast<int>(rung / count));
  }

  // The ladder holds every key in every octave, from the lowest up.
  int64_t chooseRung(int64_t rungs, Tick tick) const noexcept {
    switch (settings_.mode) {
      case wire::StepMode::kDown:
        return rungs - 1 - stepCount_ % rungs;
      case wire::StepMode::kUpdown:
        return rungs == 1 ? 0 : rungs - 1 - std::abs(stepCount_ % (2 * rungs - 2) - (rungs - 1));
      case wire::StepMode::kRandom:
        return static_cast<int64_t>(rollDice({stepCount_, tick}) * rungs);
      default:
        return stepCount_ % rungs;
    }
  }

  void strike(const When& when, const LiveKey& key, int octave) noexcept {
    const int pitch = key.pitch + 12 * std::min(octave, (kPitchCount - 1 - key.pitch) / 12);
    notes_.push_back({key.id, outlet_.start(when, pitch, key.velocity)});
    express(key, when);
  }

  LoggedOutlet& outlet_;
  wire::SetStepper settings_;
  std::vector<SteppedNote> notes_;
  int64_t stepCount_ = 0;
  Tick gridOrigin_ = 0, gateEnd_ = 0;
};

}  // namespace kb::sequencing
