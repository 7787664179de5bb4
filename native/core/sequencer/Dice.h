#pragma once

#include <cstdint>
#include <initializer_list>

namespace kb::sequencing {

// A number from 0 up to 1 that looks random, but is always the same for the same circumstances.
inline double rollDice(std::initializer_list<int64_t> circumstances) noexcept {
  uint64_t bits = 0;
  for (const int64_t value : circumstances) {
    // One step of the SplitMix64 generator.
    bits += static_cast<uint64_t>(value) + 0x9E3779B97F4A7C15;
    bits = (bits ^ bits >> 30) * 0xBF58476D1CE4E5B9;
    bits = (bits ^ bits >> 27) * 0x94D049BB133111EB;
    bits ^= bits >> 31;
  }
  return static_cast<double>(bits >> 11) * 0x1p-53;
}

}  // namespace kb::sequencing
