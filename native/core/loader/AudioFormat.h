#pragma once

#include "loader/FileSource.h"
#include "messages/loader.h"

namespace kb::loading {

enum class Encoding : uint8_t { kCompressed, kSigned, kUnsigned, kFloat, kMuLaw, kALaw };

// Where and how a file holds its samples. With a fault it has no frames.
struct AudioFormat {
  wire::AudioFault fault = wire::AudioFault::kNone;
  Encoding encoding = Encoding::kCompressed;
  bool bigEndian = false;
  int sampleBytes = 0, channels = 1;
  double sampleRateHz = 0;
  uint64_t dataOffset = 0;
  int64_t frames = 0;
};

// Reads the header of a WAV (RIFF, RIFX or RF64), AIFF or AIFC file. It trusts no stated size: a
// file that was cut off has the frames that are left.
AudioFormat readFormat(FileSource& files, uint32_t file);

}  // namespace kb::loading
