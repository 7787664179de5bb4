#pragma once

#include <optional>

#include "base/EngineContext.h"
#include "mixer/Stage.h"
#include "params/Controller.h"
#include "params/Strip.h"

namespace kb::sequencing {

// Where the engine holds a parameter.
struct ParamPlace {
  uint32_t node = 0, index = 0;

  // A strip passes on to its instrument the controllers that are numbered after its own parameters.
  static ParamPlace ofController(uint32_t strip, uint32_t controller) noexcept {
    return {strip, params::Strip::kCount + controller};
  }
  bool isControllerOf(uint32_t strip) const noexcept {
    return node == strip && index >= params::Strip::kCount;
  }
  bool operator==(const ParamPlace&) const = default;
};

struct ParamTarget {
  ParamPlace place;
  ParamRange range;

  // One of the parameters that a message lists.
  template <class Message>
  static ParamTarget listedIn(const Message& message, size_t at) {
    return {{message.nodes[at], message.indexes[at]},
            {.min = message.mins[at],
             .max = message.maxes[at],
             .curve = static_cast<wire::Curve>(message.curves[at])}};
  }
};

// The parameters that the player has hold of, which their lanes leave alone. Audio thread.
class Hands {
 public:
  Hands(const EngineContext& context, Stage& stage) : context_(context), stage_(stage) {
    grips_.reserve(256);
  }

  void touch(ParamPlace place, bool touched) noexcept {
    if (Grip* grip = take(place)) grip->touched = touched;
  }

  // Hardware never says that it was let go, so each move holds on for a moment.
  void turn(ParamPlace place, float value, int frame, bool isStored) noexcept {
    stage_.setParam(place.node, place.index, value, frame);
    if (Grip* grip = take(place)) {
      grip->untilFrame =
          context_.frame + static_cast<int64_t>(kHoldSeconds * context_.sampleRateHz);
      if (isStored) grip->turnedTo = value;
    }
  }

  // The song echoes a knob's values late. This keeps an old one from undoing a newer one.
  void restoreTurns() noexcept {
    for (const Grip& grip : grips_) {
      if (grip.turnedTo && grip.untilFrame > context_.frame) {
        stage_.setParam(grip.place.node, grip.place.index, *grip.turnedTo, 0);
      }
    }
  }

  bool holds(ParamPlace place) const noexcept {
    return std::ranges::find(grips_, place, &Grip::place) != grips_.end();
  }

  // Once a block. True if a parameter was taken or let go since the last call.
  bool update() noexcept {
    const auto released = std::erase_if(grips_, [this](const Grip& grip) {
      return !grip.touched && grip.untilFrame <= context_.frame;
    });
    return std::exchange(tookHold_, false) || released > 0;
  }

 private:
  static constexpr double kHoldSeconds = 0.25;

  struct Grip {
    ParamPlace place;
    bool touched = false;
    int64_t untilFrame = 0;
    std::optional<float> turnedTo;
  };

  Grip* take(ParamPlace place) noexcept {
    const auto found = std::ranges::find(grips_, place, &Grip::place);
    if (found != grips_.end()) return &*found;
    if (grips_.size() == grips_.capacity()) return nullptr;
    tookHold_ = true;
    grips_.push_back({place});
    return &grips_.back();
  }

  const EngineContext& context_;
  Stage& stage_;
  std::vector<Grip> grips_;
  bool tookHold_ = false;
};

}  // namespace kb::sequencing
