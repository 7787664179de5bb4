#pragma once

#include <bit>
#include <cmath>
#include <cstdint>
#include <string>
#include <vector>

namespace kb::test {

inline std::string littleEndian(uint64_t value, int bytes) {
  std::string text;
  for (int at = 0; at < bytes; ++at) text += static_cast<char>(value >> 8 * at);
  return text;
}

inline std::string riffChunk(const std::string& id, const std::string& body) {
  return id + littleEndian(body.size(), 4) + body;
}

inline std::string wavFormatChunk(int code, int channels, int rateHz, int bits) {
  const int frameBytes = channels * bits / 8;
  return riffChunk("fmt ", littleEndian(code, 2) + littleEndian(channels, 2) +
                               littleEndian(rateHz, 4) + littleEndian(rateHz * frameBytes, 4) +
                               littleEndian(frameBytes, 2) + littleEndian(bits, 2));
}

inline std::vector<std::byte> fileOf(const std::string& text) {
  const auto* bytes = reinterpret_cast<const std::byte*>(text.data());
  return {bytes, bytes + text.size()};
}

// Takes interleaved samples.
inline std::vector<std::byte> floatWav(const std::vector<float>& samples, int channels = 1,
                                       int rateHz = 44'100) {
  const std::string data(reinterpret_cast<const char*>(samples.data()), 4 * samples.size());
  return fileOf(riffChunk(
      "RIFF", "WAVE" + wavFormatChunk(3, channels, rateHz, 32) + riffChunk("data", data)));
}

inline std::vector<std::byte> toneWav(int frames, int channels = 1) {
  std::vector<float> samples(static_cast<size_t>(frames) * channels);
  for (size_t at = 0; at < samples.size(); ++at) samples[at] = 0.1f * std::sin(0.02f * at);
  return floatWav(samples, channels);
}

}  // namespace kb::test
