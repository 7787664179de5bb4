#include "loader/AudioReader.h"

#include <array>
#include <numbers>

#include "loader/Decoding.h"

namespace kb::loading {
namespace {

constexpr size_t kRememberedFormats = 256;
// Reads are large since each is slow to start, and decoding is small so that it stays in the cache.
constexpr int kMaxReadBytes = 5 << 20;
constexpr size_t kDecodedFrames = 4096;

// Surround layouts are left and right, then the centre channels, then more pairs.
int centreChannels(int channels) {
  return channels == 6 || channels == 8 ? 2 : channels == 7 ? 3 : channels % 2;
}

// A channel's share of each side. The shares of a side add up to 1, so a mixdown cannot clip.
std::array<float, 2> sharesOf(int channel, int channels) {
  constexpr float kCentre = std::numbers::sqrt2_v<float> / 2;
  const int centres = centreChannels(channels), pairs = (channels - centres) / 2;
  const float whole = 1 / (static_cast<float>(pairs) + static_cast<float>(centres) * kCentre);
  if (channel >= 2 && channel < 2 + centres) return {whole * kCentre, whole * kCentre};
  const bool isRight = (channel < 2 ? channel : channel - centres) % 2 == 1;
  return {isRight ? 0 : whole, isRight ? whole : 0};
}

}  // namespace

const AudioFormat& AudioReader::open(uint32_t file) {
  file_ = file;
  for (const auto& [known, format] : recentFormats_) {
    if (known == file) return format_ = format;
  }
  if (recentFormats_.size() == kRememberedFormats) recentFormats_.erase(recentFormats_.begin());
  return format_ = recentFormats_.emplace_back(file, readFormat(files_, file)).second;
}

Stretch& AudioReader::read(int64_t firstFrame, int frames, bool repeats) {
  stretch_.reset(channels(), frames);
  const int64_t length = format_.frames;
  const auto place = [&](int64_t fileStart) {
    const int64_t from = std::max<int64_t>(fileStart, 0);
    const int64_t to = std::min<int64_t>(fileStart + length, frames);
    if (from < to)
      readInside(from - fileStart, static_cast<int>(to - from), static_cast<int>(from));
  };
  if (!repeats || length == 0) {
    place(-firstFrame);
    return stretch_;
  }
  const int64_t fileStart = -((firstFrame % length + length) % length);
  place(fileStart);
  place(fileStart + length);
  for (int side = 0; side < stretch_.channels; ++side) {
    float* samples = stretch_.side(side);
    for (int64_t at = fileStart + 2 * length; at < frames; ++at) samples[at] = samples[at - length];
  }
  return stretch_;
}

void AudioReader::readInside(int64_t firstFrame, int frames, int at) {
  const int frameBytes = format_.channels * format_.sampleBytes;
  for (int done = 0; done < frames;) {
    const int wanted = std::min(frames - done, kMaxReadBytes / frameBytes);
    const auto wantedBytes = static_cast<size_t>(wanted) * frameBytes;
    bytes_.resize(wantedBytes + kDecodeSlackBytes);
    const size_t count = files_.read(file_, format_.dataOffset + (firstFrame + done) * frameBytes,
                                     {bytes_.data(), wantedBytes}) /
                         frameBytes;
    for (size_t first = 0; first < count; first += kDecodedFrames) {
      const size_t pieceFrames = std::min(count - first, kDecodedFrames);
      interleaved_.resize(pieceFrames * format_.channels);
      decodeSamples(format_, &bytes_[first * frameBytes], interleaved_);
      spread(static_cast<int>(pieceFrames), at + done + static_cast<int>(first));
    }
    done += wanted;
  }
}

void AudioReader::spread(int frames, int at) {
  const int channels = format_.channels;
  const float* from = interleaved_.data();
  float *left = stretch_.side(0) + at, *right = stretch_.side(1) + at;
  if (channels == 1) {
    std::copy_n(from, frames, left);
  } else if (channels == 2) {
    for (int frame = 0; frame < frames; ++frame) {
      left[frame] = from[2 * frame];
      right[frame] = from[2 * frame + 1];
    }
  } else {
    for (int channel = 0; channel < channels; ++channel) {
      const auto [toLeft, toRight] = sharesOf(channel, channels);
      for (int frame = 0; frame < frames; ++frame) {
        left[frame] += toLeft * from[frame * channels + channel];
        right[frame] += toRight * from[frame * channels + channel];
      }
    }
  }
}

}  // namespace kb::loading
