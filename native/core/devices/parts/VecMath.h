#pragma once

#include <array>

#include "base/Vec4.h"

// Maths on four lanes. It is plain arithmetic, so every platform gets the same results.
namespace kb::devices {

using UintVec4 = uint32_t __attribute__((vector_size(16)));
using Quad = std::array<Vec4, 4>;

inline Vec4 toFloats(IntVec4 whole) noexcept { return __builtin_convertvector(whole, Vec4); }
inline IntVec4 truncated(Vec4 a) noexcept { return __builtin_convertvector(a, IntVec4); }
inline Vec4 clamped(Vec4 a, float low, float high) noexcept {
  return vmin(vmax(a, splat(low)), splat(high));
}

// Rounds what is far too quiet to hear to zero, before it decays into slow denormal numbers.
template <class Value>
Value flushed(Value value) noexcept {
  return (value + 1e-12f) - 1e-12f;
}

inline Quad transposed(const Quad& rows) noexcept {
  const Vec4 a = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
  const Vec4 b = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
  const Vec4 c = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
  const Vec4 d = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
  return {__builtin_shufflevector(a, b, 0, 1, 4, 5), __builtin_shufflevector(a, b, 2, 3, 6, 7),
          __builtin_shufflevector(c, d, 0, 1, 4, 5), __builtin_shufflevector(c, d, 2, 3, 6, 7)};
}

// The nearest whole numbers, for values within ±4 million.
inline Vec4 rounded(Vec4 a) noexcept { return (a + 12582912.0f) - 12582912.0f; }

// 2 to a power within ±120, good to 4 parts in a million.
inline Vec4 exp2Of(Vec4 power) noexcept {
  const Vec4 whole = rounded(power), x = (power - whole) * 0.69314718f;
  const Vec4 rest =
      1.0f + x * (1.0f + x * (0.5f + x * (1.0f / 6 + x * (1.0f / 24 + x * (1.0f / 120)))));
  return rest * (Vec4)((truncated(whole) + 127) << 23);
}

// For positive values, good to 0.00002.
inline Vec4 log2Of(Vec4 a) noexcept {
  const Vec4 mantissa = (Vec4)(((IntVec4)a & 0x007fffff) | 0x3f800000);
  const Vec4 x = (mantissa - 1.0f) / (mantissa + 1.0f), xx = x * x;
  return toFloats(((IntVec4)a >> 23) - 127) +
         2.88539008f * x * (1.0f + xx * (1.0f / 3 + xx * (1.0f / 5 + xx * (1.0f / 7))));
}

// sin(πx) for x within ±1, good to 120 dB.
inline Vec4 sinPi(Vec4 x) noexcept {
  const Vec4 xx = x * x;
  return x * (1.0f - xx) *
         (3.14159166f +
          xx * (-2.02609001f + xx * (0.52381349f + xx * (-0.07451929f + xx * 0.00601040f))));
}

// tan(πx) for x from 0 to just under ½.
inline Vec4 tanPi(Vec4 x) noexcept { return sinPi(x) / sinPi(0.5f - x); }

}  // namespace kb::devices
