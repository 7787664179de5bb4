#pragma once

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
  float storedValue = 0;

  // One of the parameters that a message lists.
  template <class Message>
  static ParamTarget listedIn(const Message& message, size_t at) {
    return {{message.nodes[at], message.indexes[at]},
            {.min = message.mins[at],
             .max = message.maxes[at],
             .curve = static_cast<wire::Curve>(message.curves[at])},
            message.storedValues[at]};
  }
};

}  // namespace kb::sequencing
