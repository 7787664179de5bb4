#pragma once

#include <vector>

#include "loader/AudioReader.h"
#include "loader/LoaderContext.h"
#include "messages/exporting.h"

namespace kb::exporting {

// Turns sound into interleaved little-endian samples: 16 or 24 bits, or 32-bit float. What loses
// depth on its way to 16 bits is dithered. The Loader's thread.
class PcmPacker {
 public:
  explicit PcmPacker(LoaderContext& context) : answers_(context.answers), reader_(context.files) {}

  void handle(const wire::PackAudio& request);

 private:
  template <int kSampleBytes, class Convert>
  void pack(loading::Stretch& sound, Convert convert);

  wire::Batch& answers_;
  loading::AudioReader reader_;
  std::vector<uint8_t> bytes_;
};

}  // namespace kb::exporting
