#pragma once

#include <algorithm>
#include <vector>

#include "loader/AudioFormat.h"

namespace kb::loading {

// A stretch of mono or stereo sound. It keeps its memory from one use to the next.
struct Stretch {
  int channels = 1, frames = 0;
  std::vector<float> samples;  // One channel after the other.

  void reset(int channelCount, int frameCount) {
    channels = channelCount;
    frames = frameCount;
    samples.assign(static_cast<size_t>(channels) * frames, 0.0f);
  }

  // Both sides of a mono stretch are the same.
  float* side(int side) { return samples.data() + (side < channels ? side * frames : 0); }
};

// Decodes one file. More than two channels are mixed down to stereo.
class AudioReader {
 public:
  explicit AudioReader(FileSource& files) : files_(files) {}

  const AudioFormat& open(uint32_t file);
  int channels() const { return std::min(format_.channels, 2); }

  // Outside the open file is silence, or the file again if it `repeats`. The stretch lasts until
  // the next call.
  Stretch& read(int64_t firstFrame, int frames, bool repeats = false);

 private:
  void readInside(int64_t firstFrame, int frames, int at);
  void spread(int frames, int at);

  FileSource& files_;
  std::vector<std::pair<uint32_t, AudioFormat>> recentFormats_;
  uint32_t file_ = 0;
  AudioFormat format_;
  std::vector<std::byte> bytes_;
  std::vector<float> interleaved_;
  Stretch stretch_;
};

}  // namespace kb::loading
