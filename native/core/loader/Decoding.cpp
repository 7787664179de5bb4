#include "loader/Decoding.h"

#include <bit>
#include <cmath>
#include <cstring>

namespace kb::loading {
namespace {

template <class Word>
Word wordAt(const std::byte* at) {
  Word word;
  std::memcpy(&word, at, sizeof word);
  return word;
}

template <int kBytes, class Decode>
void decodeEach(const std::byte* bytes, std::span<float> samples, Decode decode) {
  for (size_t at = 0; at < samples.size(); ++at) samples[at] = decode(bytes + at * kBytes);
}

// A sample of any width is moved to the top of 32 bits, so one scale serves them all.
template <int kBytes>
void decodeSigned(bool bigEndian, const std::byte* bytes, std::span<float> samples) {
  constexpr int kSpareBits = 32 - 8 * kBytes;
  decodeEach<kBytes>(bytes, samples, [bigEndian](const std::byte* at) {
    const auto word = wordAt<uint32_t>(at);
    const uint32_t bits = bigEndian ? __builtin_bswap32(word) >> kSpareBits : word;
    return static_cast<float>(static_cast<int32_t>(bits << kSpareBits)) * 0x1p-31f;
  });
}

// One infinity or NaN would silence every effect that it reached. No real file is 60 dB over.
float harmless(double sample) { return std::abs(sample) < 1000 ? static_cast<float>(sample) : 0; }

float fromMuLaw(const std::byte* at) {
  const int code = ~std::to_integer<int>(*at);
  const int size = ((((code & 15) << 3) + 132) << (code >> 4 & 7)) - 132;
  return static_cast<float>(code & 128 ? -size : size) * 0x1p-15f;
}

float fromALaw(const std::byte* at) {
  const int code = std::to_integer<int>(*at) ^ 0x55;
  const int octave = code >> 4 & 7, step = ((code & 15) << 4) + 8;
  const int size = octave == 0 ? step : (step + 256) << (octave - 1);
  return static_cast<float>(code & 128 ? size : -size) * 0x1p-15f;
}

}  // namespace

void decodeSamples(const AudioFormat& format, const std::byte* bytes, std::span<float> samples) {
  const bool big = format.bigEndian;
  if (format.encoding == Encoding::kMuLaw) return decodeEach<1>(bytes, samples, fromMuLaw);
  if (format.encoding == Encoding::kALaw) return decodeEach<1>(bytes, samples, fromALaw);
  if (format.encoding == Encoding::kUnsigned) {
    return decodeEach<1>(bytes, samples, [](const std::byte* at) {
      return static_cast<float>(std::to_integer<int>(*at) - 128) * 0x1p-7f;
    });
  }
  if (format.sampleBytes == 8) {
    return decodeEach<8>(bytes, samples, [big](const std::byte* at) {
      const auto word = wordAt<uint64_t>(at);
      return harmless(std::bit_cast<double>(big ? __builtin_bswap64(word) : word));
    });
  }
  if (format.encoding == Encoding::kFloat) {
    return decodeEach<4>(bytes, samples, [big](const std::byte* at) {
      const auto word = wordAt<uint32_t>(at);
      return harmless(std::bit_cast<float>(big ? __builtin_bswap32(word) : word));
    });
  }
  constexpr decltype(&decodeSigned<1>) kByWidth[] = {decodeSigned<1>, decodeSigned<2>,
                                                     decodeSigned<3>, decodeSigned<4>};
  kByWidth[format.sampleBytes - 1](big, bytes, samples);
}

}  // namespace kb::loading
