#pragma once

#include <cmath>
#include <cstdint>

namespace kb::sequencing {

using Tick = int64_t;

inline constexpr Tick kNever = Tick{1} << 60;
inline constexpr Tick kAtOnce = -kNever;

// Ticks are negative during a count-in, so these round the same way on both sides of zero.
constexpr Tick phaseOf(Tick tick, Tick period) noexcept {
  return (tick % period + period) % period;
}
constexpr Tick floorTo(Tick tick, Tick period) noexcept { return tick - phaseOf(tick, period); }
constexpr Tick ceilTo(Tick tick, Tick period) noexcept { return tick + phaseOf(-tick, period); }
inline int64_t nearest(double value) noexcept {
  return static_cast<int64_t>(std::floor(value + 0.5));
}

}  // namespace kb::sequencing
