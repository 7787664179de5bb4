#pragma once

#include <array>
#include <vector>

#include "base/Glide.h"
#include "base/ParamRange.h"

namespace kb::devices {

// A device's parameters, held within their ranges and smoothed. Stepped ones jump.
template <class Table>
class Knobs {
 public:
  // Control thread.
  explicit Knobs(double sampleRateHz) : glides_(Table::kCount, Glide(sampleRateHz)) {
    for (uint32_t index = 0; index < Table::kCount; ++index) {
      set(index, Table::kRanges[index].defaultValue);
    }
    advance(true);
  }

  // Audio thread, as are the rest.
  void set(uint32_t index, float value) noexcept {
    if (index >= Table::kCount || std::isnan(value)) return;
    const ParamRange& range = Table::kRanges[index];
    value = std::clamp(value, range.min, range.max);
    if (range.curve == wire::Curve::kStepped) {
      glides_[index].aim(std::round(value));
      glides_[index].snap();
    } else {
      glides_[index].aim(isLog(index) ? static_cast<float>(std::log2(double{value})) : value);
    }
    moving_ = true;
  }

  // Moves on by one block, or with `jump` all the way. False if nothing can have changed.
  bool advance(bool jump) noexcept {
    if (!moving_) return false;
    moving_ = false;
    for (uint32_t index = 0; index < Table::kCount; ++index) {
      if (jump) glides_[index].snap();
      const Ramp move = glides_[index].next();
      Ramp& ramp = ramps_[index];
      ramp.from = ramp.to;
      if (!isLog(index)) {
        ramp.to = move.to;
      } else if (jump || move.from != move.to) {
        ramp.to = static_cast<float>(std::exp2(double{move.to}));
      }
      if (jump) ramp.from = ramp.to;
      moving_ = moving_ || !glides_[index].restsAt(move.from);
    }
    return true;
  }

  // The value at the end of this block.
  float operator[](uint32_t index) const noexcept { return ramps_[index].to; }

  template <class Choice>
  Choice choice(uint32_t index) const noexcept {
    return static_cast<Choice>(static_cast<int>(ramps_[index].to));
  }

  // The way across this block of the value, or of a function of it.
  Ramp ramp(uint32_t index) const noexcept { return ramps_[index]; }
  template <class Convert>
  Ramp ramp(uint32_t index, Convert convert) const noexcept {
    return {convert(ramps_[index].from), convert(ramps_[index].to)};
  }

 private:
  static bool isLog(uint32_t index) noexcept {
    return Table::kRanges[index].curve == wire::Curve::kLog;
  }

  std::vector<Glide> glides_;
  std::array<Ramp, Table::kCount> ramps_;
  bool moving_ = false;
};

}  // namespace kb::devices
