#include "exporting/PcmPacker.h"

#include <cmath>
#include <cstring>

namespace kb::exporting {
namespace {

template <int kBits>
int32_t toWhole(float sample, float dither = 0) {
  constexpr auto kFullScale = static_cast<float>(1 << (kBits - 1));
  return static_cast<int32_t>(
      std::nearbyint(std::clamp(sample * kFullScale + dither, -kFullScale, kFullScale - 1)));
}

// Triangular noise, up to one step either way.
class Dither {
 public:
  explicit Dither(uint64_t seed) : state_(seed) {}

  float next() {
    state_ = state_ * 6364136223846793005U + 1442695040888963407U;
    const auto first = static_cast<int>(state_ >> 48);
    const auto second = static_cast<int>(state_ >> 32 & 0xffff);
    return static_cast<float>(first - second) / 65536;
  }

 private:
  uint64_t state_;
};

}  // namespace

template <int kSampleBytes, class Convert>
void PcmPacker::pack(loading::Stretch& sound, Convert convert) {
  bytes_.resize(sound.samples.size() * kSampleBytes);
  const int frameBytes = sound.channels * kSampleBytes;
  for (int side = 0; side < sound.channels; ++side) {
    uint8_t* const bytes = bytes_.data();
    size_t at = static_cast<size_t>(side) * kSampleBytes;
    for (const float sample : std::span(sound.side(side), sound.frames)) {
      const auto word = convert(sample);
      std::memcpy(bytes + at, &word, kSampleBytes);
      at += frameBytes;
    }
  }
}

void PcmPacker::handle(const wire::PackAudio& request) {
  const float gain = request.gain;
  const loading::AudioFormat& format = reader_.open(request.file);
  const bool fitsSixteenBits = format.sampleBytes <= 2 && format.channels <= 2 && gain == 1;
  const auto firstFrame = static_cast<int64_t>(request.firstFrame);
  loading::Stretch& sound = reader_.read(firstFrame, request.frames);

  if (request.bits == 32) {
    pack<4>(sound, [gain](float sample) { return sample * gain; });
  } else if (request.bits == 24) {
    pack<3>(sound, [gain](float sample) { return toWhole<24>(sample * gain); });
  } else {
    // Digital silence stays silent.
    pack<2>(sound, [=, dither = Dither(firstFrame)](float sample) mutable {
      return toWhole<16>(sample * gain, fitsSixteenBits || sample == 0 ? 0 : dither.next());
    });
  }
  answers_.add(wire::AudioPacked{bytes_});
}

}  // namespace kb::exporting
