#pragma once

#include <optional>

#include "base/EngineContext.h"
#include "messages/midi.h"
#include "mixer/Stage.h"
#include "sequencer/ParamTarget.h"

namespace kb::sequencing {

// The parameters that the player has hold of, which their lanes leave alone. Hardware never says
// that it was let go, so each of its moves holds on for a moment. Audio thread.
class Hands {
 public:
  Hands(EngineContext& context, Stage& stage) : context_(context), stage_(stage) {
    grips_.reserve(1024);
  }

  void touch(ParamPlace place, bool touched) noexcept {
    if (Grip* grip = take(place)) grip->touched = touched;
  }

  void moveController(ParamPlace place, float value, int frame) noexcept {
    stage_.setParam(place.node, place.index, value, frame);
    // Half of the grips are kept for knobs, whose values the song must get.
    if (Grip* grip = grips_.size() < grips_.capacity() / 2 ? take(place) : nullptr) {
      grip->movedFrame = context_.frame;
    }
  }

  // A learned control sounds at once, and is reported for the song to store.
  void turnKnob(ParamPlace place, float value) noexcept {
    Grip* grip = take(place);
    if (!grip) return;
    stage_.setParam(place.node, place.index, value, 0);
    grip->movedFrame = context_.frame;
    grip->turnedTo = value;
    grip->unreported = true;
  }

  // The song echoes a knob's values late. This keeps an old one from undoing a newer one.
  void restoreTurns() noexcept {
    for (const Grip& grip : grips_) {
      if (grip.turnedTo && movedWithin(grip, kEchoSeconds)) {
        stage_.setParam(grip.place.node, grip.place.index, *grip.turnedTo, 0);
      }
    }
  }

  bool holds(ParamPlace place) const noexcept {
    return std::ranges::find(grips_, place, &Grip::place) != grips_.end();
  }

  // Once a block. True if a parameter was taken or let go since the last call.
  bool update() noexcept {
    if (context_.isReportBlock) {
      for (Grip& grip : grips_) report(grip);
    }
    const auto released = std::erase_if(grips_, [this](const Grip& grip) {
      return !grip.touched && !grip.turnedTo && !movedWithin(grip, kHoldSeconds);
    });
    return std::exchange(tookHold_, false) || released > 0;
  }

 private:
  static constexpr double kEchoSeconds = 0.25, kHoldSeconds = 0.75;

  struct Grip {
    ParamPlace place;
    bool touched = false, unreported = false;
    std::optional<int64_t> movedFrame;
    std::optional<float> turnedTo;
  };

  bool movedWithin(const Grip& grip, double seconds) const noexcept {
    return grip.movedFrame && context_.frame - *grip.movedFrame < seconds * context_.sampleRateHz;
  }

  void report(Grip& grip) noexcept {
    if (!grip.turnedTo) return;
    const auto [node, index] = grip.place;
    if (grip.unreported) {
      grip.unreported = !context_.reports.push(wire::KnobTurned{node, index, *grip.turnedTo});
    } else if (!movedWithin(grip, kHoldSeconds) &&
               context_.reports.push(wire::KnobRested{node, index})) {
      grip.turnedTo.reset();
    }
  }

  Grip* take(ParamPlace place) noexcept {
    const auto found = std::ranges::find(grips_, place, &Grip::place);
    if (found != grips_.end()) return &*found;
    if (grips_.size() == grips_.capacity()) return nullptr;
    tookHold_ = true;
    grips_.push_back({place});
    return &grips_.back();
  }

  EngineContext& context_;
  Stage& stage_;
  std::vector<Grip> grips_;
  bool tookHold_ = false;
};

}  // namespace kb::sequencing
